import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '../../../domain/documents';
import { formatElapsedTime, TIMER_CUES } from '../../../domain/tableTimer';
import { useTableTimer } from '../../hooks/session/useTableTimer';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { HeroCard } from '../HeroCard';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { SetupTiles } from './SetupTiles';
import { TimerButton } from './TimerButton';

/** A button with the elapsed time, which opens the timer's controls and the brewing set-up. */
export function TableTimer({ session }: { session: Session }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { elapsedSeconds, startTimer, resetTimer } = useTableTimer(session.id);
  const seconds = elapsedSeconds ?? 0;

  return (
    <>
      <TimerButton elapsedSeconds={elapsedSeconds} onPress={() => setIsOpen(true)} />
      <Sheet
        isVisible={isOpen}
        title={t('session.timer.title')}
        onDismiss={() => setIsOpen(false)}
        footer={
          elapsedSeconds === null ? (
            <Button
              icon={Play}
              label={t('session.timer.start')}
              onPress={() => {
                startTimer();
                setIsOpen(false);
              }}
            />
          ) : (
            <Button
              variant="tonal"
              icon={RotateCcw}
              label={t('session.timer.reset')}
              onPress={resetTimer}
            />
          )
        }
      >
        <HeroCard
          overline={t('session.timer.sincePour')}
          title={formatElapsedTime(seconds)}
          titleVariant="headlineMedium"
        >
          <SetupTiles session={session} />
        </HeroCard>
        <Card variant="list">
          {TIMER_CUES.map(cue => (
            <ListRow
              key={cue.id}
              icon={seconds >= cue.seconds ? Check : BellRing}
              title={t(`session.timer.cues.${cue.id}.title`)}
              trailing={
                <AppText variant="titleMedium" isTabular>
                  {formatElapsedTime(cue.seconds)}
                </AppText>
              }
            />
          ))}
        </Card>
      </Sheet>
    </>
  );
}
