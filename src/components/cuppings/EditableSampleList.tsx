import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_SAMPLE_COUNT } from '../../../domain/limits';
import { applySampleAction, type SampleAction } from '../../../domain/sampleActions';
import { spacing } from '../../theme/tokens';
import { Button } from '../Button';
import { Card } from '../Card';
import { SampleRow } from './SampleRow';

interface EditableSampleListProps {
  packIds: readonly string[];
  /** A blind table is shuffled when it is saved, so it cannot be reordered. */
  isBlind: boolean;
  onChange(packIds: string[]): void;
}

export function EditableSampleList({ packIds, isBlind, onChange }: EditableSampleListProps) {
  const { t } = useTranslation();
  const [isArranging, setIsArranging] = useState(false);
  const canReorder = !isBlind && packIds.length > 1;
  const arrangeActions: SampleAction[] = canReorder
    ? ['moveUp', 'moveDown', 'repeat']
    : ['repeat', 'remove'];
  const arrangeIcon = canReorder ? ArrowUpDown : CopyPlus;
  const arrangeLabel = t(canReorder ? 'cuppings.samples.arrange' : 'cuppings.samples.repeatPack');

  return (
    <Card variant="list" style={styles.card}>
      {packIds.map((packId, index) => (
        <SampleRow
          // A moved row keeps its key, and with it the screen reader's focus.
          key={`${packId}-${packIds.slice(0, index).filter(other => other === packId).length}`}
          packId={packId}
          actions={isArranging ? arrangeActions : ['remove']}
          disabledActions={{
            moveUp: index === 0,
            moveDown: index === packIds.length - 1,
            repeat: packIds.length >= MAX_SAMPLE_COUNT,
          }}
          onAction={action => onChange(applySampleAction(packIds, index, action))}
        />
      ))}
      <Button
        variant="text"
        icon={isArranging ? Check : arrangeIcon}
        label={isArranging ? t('common.done') : arrangeLabel}
        onPress={() => setIsArranging(!isArranging)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm, paddingBottom: 0 },
});
