import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../Button';
import { Row } from '../Row';
import { Sheet } from '../Sheet';

interface SampleSheetProps extends PropsWithChildren {
  index: number;
  sampleCount: number;
  /** `null` closes the sheet. */
  onSelect(index: number | null): void;
}

export function SampleSheet({ index, sampleCount, onSelect, children }: SampleSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      isVisible
      onDismiss={() => onSelect(null)}
      title={t('comparison.samplePosition', { number: index + 1, total: sampleCount })}
      footer={
        <Row>
          <Button
            variant="tonal"
            icon={ArrowLeft}
            label={t('comparison.previous')}
            disabled={index === 0}
            onPress={() => onSelect(index - 1)}
            style={styles.button}
          />
          <Button
            variant="tonal"
            icon={ArrowRight}
            iconPosition="end"
            label={t('comparison.next')}
            disabled={index === sampleCount - 1}
            onPress={() => onSelect(index + 1)}
            style={styles.button}
          />
        </Row>
      }
    >
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
