import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getElapsedSeconds, getLatestCue } from '../../../domain/tableTimer';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useStoredValue } from './useStoredValue';

const TICK_INTERVAL_MS = 250;

/** Counts from a stored start time, so time in the background or across a restart is included. */
export function useTableTimer(sessionId: string) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showMessage } = useToast();
  const [startTime, saveStartTime] = useStoredValue<number>(`timerStartTime/${sessionId}`);
  const [elapsedSeconds, setElapsedSeconds] = useState<number | null>(null);

  const updateElapsedSeconds = useEffectEvent(() => {
    const seconds = getElapsedSeconds(startTime, Date.now());
    const cue = getLatestCue(seconds ?? 0);
    if (cue && elapsedSeconds !== null && elapsedSeconds < cue.seconds) {
      haptics.trigger('alert');
      showMessage(t(`session.timer.cues.${cue.id}.message`));
    }
    setElapsedSeconds(seconds);
  });

  useEffect(() => {
    if (startTime === null) {
      return undefined;
    }
    const interval = setInterval(() => updateElapsedSeconds(), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [startTime]);

  return {
    /** Null while stopped. */
    elapsedSeconds: startTime === null ? null : elapsedSeconds,
    startTimer() {
      saveStartTime(Date.now());
      setElapsedSeconds(0);
    },
    resetTimer: () => saveStartTime(null),
  };
}
