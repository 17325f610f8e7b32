import { useTranslation } from 'react-i18next';

import { canViewCalibration } from '../../domain/permissions';
import { MemberCalibration } from '../components/calibration/MemberCalibration';
import { EmailText } from '../components/EmailText';
import { EmptyStateWithBack } from '../components/EmptyStateWithBack';
import { HeroCard } from '../components/HeroCard';
import { QueryFallback } from '../components/QueryFallback';
import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';
import { useMember } from '../context/MemberContext';
import { queryMembers } from '../data/queries';
import { useQuery } from '../hooks/useQuery';
import type { ScreenProps } from '../navigation/types';

export function MemberDetailScreen({ route }: ScreenProps<'MemberDetail'>) {
  const { userId } = route.params;
  const { t } = useTranslation();
  const viewer = useMember();
  const { documents: members, completeStatus } = useQuery(queryMembers(viewer));
  const member = members.find(item => item.userId === userId);

  function renderContent() {
    if (!member) {
      return completeStatus === 'ready' ? (
        <EmptyStateWithBack
          illustration="team"
          title={t('insights.memberLeft.title')}
          message={t('insights.memberLeft.message')}
        />
      ) : (
        <QueryFallback status={completeStatus} />
      );
    }
    return (
      <>
        <HeroCard
          overline={t(`roles.${member.role}`)}
          title={member.displayName}
          titleVariant="headlineMedium"
        >
          <EmailText selectable color="onPrimaryContainer">
            {member.email}
          </EmailText>
        </HeroCard>
        {canViewCalibration(viewer, userId) ? (
          <MemberCalibration userId={userId} />
        ) : (
          <EmptyStateWithBack
            illustration="locked"
            title={t('insights.private.title')}
            message={t('insights.private.message')}
          />
        )}
      </>
    );
  }

  return (
    <Screen isScrollable header={<StackHeader />} testID="member-detail">
      {renderContent()}
    </Screen>
  );
}
