import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Button } from '../Button';
import { FieldMessage } from '../form/FieldMessage';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { PackOptionList, type PackOptionListProps } from './PackOptionList';

interface PackPickerSheetProps extends PackOptionListProps {
  isVisible: boolean;
  limitMessage?: string;
  onDismiss(): void;
}

/** Each tap changes the table at once, so dismissing the sheet loses nothing. */
export function PackPickerSheet({
  isVisible,
  limitMessage,
  onDismiss,
  ...listProps
}: PackPickerSheetProps) {
  const { t } = useTranslation();
  const sampleCount = listProps.packIds.length;
  return (
    <Sheet
      isFullHeight
      isVisible={isVisible}
      title={t('cuppings.packPicker.title')}
      onDismiss={onDismiss}
      testID="pack-picker"
      footer={
        sampleCount > 0 && (
          <>
            <FieldMessage hint={limitMessage} />
            <Row isWrapping style={styles.buttons}>
              <Button
                variant="text"
                label={t('cuppings.packPicker.clear')}
                onPress={() => listProps.onChange([])}
              />
              <Button
                label={t('cuppings.packPicker.done', { sampleCount })}
                onPress={onDismiss}
                style={styles.doneButton}
              />
            </Row>
          </>
        )
      }
    >
      <PackOptionList {...listProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { justifyContent: 'center', rowGap: spacing.xs },
  doneButton: { flexGrow: 1 },
});
