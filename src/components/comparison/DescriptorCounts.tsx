import { useTranslation } from 'react-i18next';

import type { DescriptorCount } from '../../../domain/descriptors';
import { getDescriptorLabel } from '../../i18n/labels';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Row } from '../Row';
import { SectionHeader } from '../SectionHeader';

export function DescriptorCounts({ counts }: { counts: DescriptorCount[] }) {
  const { t } = useTranslation();
  return (
    <Card testID="descriptor-counts">
      <SectionHeader
        variant="titleMedium"
        title={t('descriptors.title')}
        hint={t('comparison.descriptorsHint')}
      />
      <Row isWrapping>
        {counts.map(({ key, descriptor, count }) => (
          <Badge
            key={key}
            label={`${getDescriptorLabel(t, descriptor)} · ${count}`}
            tone={count > 1 ? 'primary' : 'surface'}
          />
        ))}
      </Row>
    </Card>
  );
}
