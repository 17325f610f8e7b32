import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '../../../domain/documents';
import { isCreator } from '../../../domain/permissions';
import type { TableSample } from '../../../domain/tableSamples';
import { useFormatters } from '../../context/LanguageContext';
import { useMember } from '../../context/MemberContext';
import { queryOwnSessionScores } from '../../data/queries';
import { useCupperProgress } from '../../hooks/session/useCupperProgress';
import { useSessionTransition } from '../../hooks/session/useSessionTransition';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useQuery } from '../../hooks/useQuery';
import { COMPACT_FONT_SCALE } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { OnlineButton } from '../form/OnlineButton';
import { Sheet } from '../Sheet';
import { BlindKeySheet } from './BlindKeySheet';
import { SampleList } from './SampleList';

interface SummarySheetProps {
  session: Session;
  tableSamples: TableSample[];
  onSelect(sampleId: string): void;
  onDismiss(): void;
}

/** The user's own totals, once every sample is submitted. Mount it only while it is shown. */
export function SummarySheet({ session, tableSamples, onSelect, onDismiss }: SummarySheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatScore } = useFormatters();
  const member = useMember();
  const { documents: scores } = useQuery(queryOwnSessionScores(member, session.id));
  const reveal = useSessionTransition(session);
  const cuppers = useCupperProgress(session) ?? [];
  const [isKeyShown, setIsKeyShown] = useState(false);
  // Reveal needs a connection, so the key is the only way to learn the beans without one.
  const isKeyOffered = !useIsOnline() && session.concealed && isCreator(member, session);

  if (isKeyShown) {
    return <BlindKeySheet session={session} onDismiss={() => setIsKeyShown(false)} />;
  }

  return (
    <Sheet
      isVisible
      title={t('session.summary.title')}
      onDismiss={onDismiss}
      footer={
        <>
          {cuppers.length > 1 && (
            <AppText aria-live="polite" color="onSurfaceVariant">
              {t('session.summary.progress', {
                done: cuppers.filter(cupper => cupper.isDone).length,
                total: cuppers.length,
              })}
            </AppText>
          )}
          {reveal && <OnlineButton {...reveal} />}
          {isKeyOffered && (
            <Button
              variant="tonal"
              label={t('session.blind.showKey')}
              onPress={() => setIsKeyShown(true)}
            />
          )}
          <Button
            variant={reveal ? 'text' : 'filled'}
            label={t('common.done')}
            onPress={() => {
              onDismiss();
              navigation.goBack();
            }}
          />
        </>
      }
    >
      <AppText color="onSurfaceVariant">
        {t(reveal ? 'session.summary.canReveal' : 'session.summary.awaitsReveal')}
      </AppText>
      <SampleList
        tableSamples={tableSamples}
        renderTrailing={({ id }) => (
          <AppText variant="titleLarge" isTabular maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {formatScore(scores.find(score => score.sampleId === id)?.total)}
          </AppText>
        )}
        onSelect={sampleId => {
          onDismiss();
          onSelect(sampleId);
        }}
      />
    </Sheet>
  );
}
