import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TableSample } from '../../../domain/tableSamples';
import { useSampleDetails } from '../../hooks/session/useSampleDetails';
import { getSampleName } from '../../i18n/labels';
import { size } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ListRow } from '../ListRow';

interface SampleListProps {
  tableSamples: TableSample[];
  renderTrailing?(tableSample: TableSample): ReactNode;
  onSelect?(sampleId: string): void;
}

export function SampleList({ tableSamples, renderTrailing, onSelect }: SampleListProps) {
  const { t } = useTranslation();
  const formatSampleDetails = useSampleDetails();
  return (
    <Card variant="list">
      {tableSamples.map(tableSample => (
        <ListRow
          key={tableSample.id}
          leading={
            <AppText variant="labelLarge" color="onSurfaceVariant" isTabular style={styles.number}>
              {tableSample.index + 1}
            </AppText>
          }
          title={getSampleName(t, tableSample)}
          subtitle={formatSampleDetails(tableSample)}
          trailing={renderTrailing?.(tableSample)}
          onPress={onSelect && (() => onSelect(tableSample.id))}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ number: { minWidth: size.icon, textAlign: 'center' } });
