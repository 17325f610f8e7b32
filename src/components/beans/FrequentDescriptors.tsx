import { useTranslation } from 'react-i18next';

import { countDescriptors } from '../../../domain/descriptors';
import type { Score } from '../../../domain/documents';
import { getDescriptorLabel } from '../../i18n/labels';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Row } from '../Row';

const MAX_SHOWN_COUNT = 6;

export function FrequentDescriptors({ scores }: { scores: readonly Score[] }) {
  const { t } = useTranslation();
  const descriptorCounts = countDescriptors(scores).slice(0, MAX_SHOWN_COUNT);
  if (descriptorCounts.length === 0) {
    return null;
  }
  return (
    <Card>
      <AppText role="heading" variant="titleMedium">
        {t('beans.trend.descriptors')}
      </AppText>
      <Row isWrapping>
        {descriptorCounts.map(({ key, descriptor, count }) => (
          <Badge
            key={key}
            tone="secondary"
            label={`${getDescriptorLabel(t, descriptor)} × ${count}`}
          />
        ))}
      </Row>
    </Card>
  );
}
