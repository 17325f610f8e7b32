import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Session } from '../../../domain/documents';
import { canViewOtherScores } from '../../../domain/permissions';
import { getTotalScale } from '../../../domain/totalScale';
import { useFormatters } from '../../context/LanguageContext';
import { useMember } from '../../context/MemberContext';
import { describeScale, joinDetails } from '../../i18n/labels';
import { AppText } from '../AppText';
import { StatusBadge } from '../Badge';
import { Banner } from '../Banner';
import { Row } from '../Row';
import { SyncBanner } from '../sync/SyncBanner';

const NO_BREAK_SPACE = '\u00A0';
/** With less room than this beside the badge, the details move below it. */
const MIN_DETAILS_WIDTH = 160;

export function SessionSummary({
  session,
  cupperCount,
}: {
  session: Session;
  cupperCount: number;
}) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const member = useMember();
  const { fontScale } = useWindowDimensions();
  const details = [
    formatShortDate(session.date),
    t('counts.samples', { count: session.sampleIds.length }),
    t('counts.cuppers', { count: cupperCount }),
  ];
  const noticeKey = canViewOtherScores(member, session) ? 'stillOpen' : 'ownOnly';

  return (
    <>
      <Row isWrapping>
        <StatusBadge status={session.status} />
        <View style={[styles.details, { flexBasis: MIN_DETAILS_WIDTH * fontScale }]}>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {joinDetails(...details.map(detail => detail.replace(/ /g, NO_BREAK_SPACE)))}
          </AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {describeScale(t, getTotalScale(session))}
          </AppText>
        </View>
      </Row>
      <SyncBanner />
      {session.status === 'open' && session.shared && (
        <Banner
          icon={EyeOff}
          title={t(`comparison.${noticeKey}.title`)}
          message={t(`comparison.${noticeKey}.message`)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ details: { flexGrow: 1, flexShrink: 1 } });
