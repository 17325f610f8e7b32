import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { OwnedDocument } from '../../../domain/documents';
import { useInventoryAccess } from '../../hooks/beans/useInventoryAccess';
import { AppText } from '../AppText';
import { Button } from '../Button';

interface SaveFooterProps {
  /** The bean or pack being edited; undefined for a new one. */
  document: OwnedDocument | undefined;
  isBusy: boolean;
  isDeleting?: boolean;
  onSave(): void;
}

export function SaveFooter({ document, isBusy, isDeleting, onSave }: SaveFooterProps) {
  const { t } = useTranslation();
  const { canEdit, needsConnection } = useInventoryAccess(document);
  const isDisabled = !canEdit || needsConnection;
  return (
    <>
      {isDisabled && (
        <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.note}>
          {t(canEdit ? 'common.needsConnection' : 'errors.not-permitted')}
        </AppText>
      )}
      <Button
        label={t('common.save')}
        onPress={onSave}
        isBusy={isBusy}
        disabled={isDisabled || isDeleting}
      />
    </>
  );
}

const styles = StyleSheet.create({
  note: { textAlign: 'center' },
});
