import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import BeanIcon from 'lucide-react-native/icons/bean';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { SampleAction } from '../../../domain/sampleActions';
import { useDocument } from '../../hooks/useDocument';
import { size, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import type { IconSource } from '../Icon';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { Row } from '../Row';
import { PackDescription } from './PackDescription';

const ACTION_ICONS: Record<SampleAction, IconSource> = {
  moveUp: ArrowUp,
  moveDown: ArrowDown,
  repeat: CopyPlus,
  remove: X,
};

/** What a row says in place of a pack that is not loaded, by the status of its query. */
const MISSING_PACK_KEYS = {
  loading: 'common.loading',
  ready: 'cuppings.samples.deletedPack',
  denied: 'cuppings.samples.deletedPack',
  unavailable: 'cuppings.samples.offlinePack',
  error: 'common.fallback.error.title',
} as const;

interface SampleRowProps {
  packId: string;
  actions: readonly SampleAction[];
  disabledActions: Partial<Record<SampleAction, boolean>>;
  onAction(action: SampleAction): void;
}

export function SampleRow({ packId, actions, disabledActions, onAction }: SampleRowProps) {
  const { t } = useTranslation();
  const { document: pack, status: packStatus } = useDocument('packs', packId);
  const { document: bean, status: beanStatus } = useDocument('beans', pack?.beanId);
  const status = pack ? beanStatus : packStatus;
  const { width, fontScale } = useWindowDimensions();
  const hasIconTile = actions.length === 1 && width / fontScale >= size.compactWidth;

  return (
    <Row gap="md" style={styles.row} testID="sample-row">
      {hasIconTile && <IconTile icon={BeanIcon} />}
      {pack && bean ? (
        <PackDescription bean={bean} pack={pack} />
      ) : (
        <AppText color={status === 'loading' ? 'onSurfaceVariant' : 'error'} style={styles.message}>
          {t(MISSING_PACK_KEYS[status])}
        </AppText>
      )}
      <Row style={styles.actions}>
        {actions.map(action => (
          <IconButton
            key={action}
            icon={ACTION_ICONS[action]}
            iconSize={size.icon}
            label={t(`cuppings.samples.actions.${action}`, {
              name: bean?.name ?? t('cuppings.samples.unknownPack'),
            })}
            disabled={disabledActions[action]}
            onPress={() => onAction(action)}
          />
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  message: { flex: 1 },
  actions: { gap: 0 },
});
