import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { type BeanCupping } from '../../../domain/beanHistory';
import { getSheetScale } from '../../../domain/totalScale';
import { useFormatters } from '../../context/LanguageContext';
import { useDocument } from '../../hooks/useDocument';
import { getScaleLabel, joinDetails } from '../../i18n/labels';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CuppingRow } from '../cuppings/CuppingRow';
import { ListRow } from '../ListRow';
import { SkeletonList } from '../SkeletonList';

/** Reads its own session, so only the rows on screen cost a read. */
export function PastCuppingRow({ cupping }: { cupping: BeanCupping }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatScore, formatLongDate } = useFormatters();
  const { sessionId, samples, scores, total } = cupping;
  const { document: session, status } = useDocument('sessions', sessionId);
  const packCodes = cupping.packCodes.join(', ');

  if (session) {
    return (
      <CuppingRow
        session={session}
        detail={packCodes}
        total={total}
        onPress={() => navigation.navigate('Session', { sessionId, sampleId: samples[0]?.id })}
      />
    );
  }
  if (status === 'loading') {
    return <SkeletonList rowCount={1} />;
  }
  return (
    <Card variant="list">
      <ListRow
        title={formatLongDate(cupping.date)}
        subtitle={joinDetails(
          packCodes,
          scores[0] ? getScaleLabel(t, getSheetScale(scores[0])) : '',
        )}
        trailing={
          <AppText variant="titleLarge" isTabular>
            {formatScore(total)}
          </AppText>
        }
      />
    </Card>
  );
}
