import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Session } from '../../../domain/documents';
import { isActionPermitted } from '../../../domain/sessionTransitions';
import { useMember } from '../../context/MemberContext';
import { queryOwnSessionScores } from '../../data/queries';
import { useQuery } from '../../hooks/useQuery';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { HeroCard } from '../HeroCard';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';
import { RevealPrompt } from './RevealPrompt';

export function OpenCuppingCard({ session }: { session: Session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const scores = useQuery(queryOwnSessionScores(member, session.id));
  const sampleCount = session.sampleIds.length;
  const submittedCount = scores.documents.filter(score => score.submitted).length;
  const progressText =
    scores.status === 'ready'
      ? t('cuppings.hero.progress', { submittedCount, count: sampleCount })
      : t('counts.samples', { count: sampleCount });
  const isFinished = submittedCount === sampleCount;
  const cardProps = {
    overline: t('cuppings.hero.overline'),
    title: session.title,
    testID: 'open-cupping',
  };

  if (isFinished && !session.shared) {
    return (
      <HeroCard {...cardProps}>
        <RevealPrompt session={session} />
      </HeroCard>
    );
  }
  return (
    <HeroCard {...cardProps}>
      {isFinished && (
        <AppText color="onPrimaryContainer">
          {t(
            isActionPermitted(member, session, 'reveal')
              ? 'cuppings.hero.awaitsCuppers'
              : 'cuppings.hero.awaitsReveal',
          )}
        </AppText>
      )}
      <Row isWrapping gap="md" style={styles.actions}>
        <View style={styles.progress}>
          <ProgressBar
            progress={submittedCount / sampleCount}
            label={progressText}
            trackColor="surface"
          />
          <AppText variant="bodySmall" color="onPrimaryContainer">
            {progressText}
          </AppText>
        </View>
        <Button
          label={t('cuppings.hero.continue')}
          onPress={() => navigation.navigate('Session', { sessionId: session.id })}
        />
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'flex-end' },
  progress: { flexGrow: 1, flexBasis: 96, gap: spacing.sm },
});
