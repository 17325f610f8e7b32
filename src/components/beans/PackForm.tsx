import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Bean } from '../../../domain/documents';
import { useInventoryAccess } from '../../hooks/beans/useInventoryAccess';
import { usePackForm, type PackFormOptions } from '../../hooks/beans/usePackForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { FormDateField } from '../form/FormDateField';
import { FormTextField } from '../form/FormTextField';
import { ListRow } from '../ListRow';
import { Row } from '../Row';
import { Screen } from '../Screen';
import { StackHeader } from '../StackHeader';
import { SaveFooter } from './SaveFooter';

interface PackFormProps extends Omit<PackFormOptions, 'beanId'> {
  bean: Bean;
}

export function PackForm({ bean, pack, newPackId }: PackFormProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isOnline = useIsOnline();
  const { canEdit } = useInventoryAccess(pack);
  const { control, setFocus, save, remove } = usePackForm({ beanId: bean.id, pack, newPackId });
  const gramFieldProps = {
    control,
    inputMode: 'numeric',
    suffix: t('common.gramUnit'),
    selectTextOnFocus: true,
    style: styles.gramField,
  } as const;

  return (
    <Screen
      isScrollable
      header={<StackHeader title={t(pack ? 'beans.pack.editTitle' : 'beans.pack.newTitle')} />}
      footer={
        <SaveFooter
          document={pack}
          isBusy={save.isBusy}
          isDeleting={remove.isBusy}
          onSave={save.run}
        />
      }
      testID="pack-form"
    >
      <AppText variant="titleMedium" color="onSurfaceVariant">
        {bean.name}
      </AppText>
      <FormTextField
        control={control}
        name="packCode"
        label={t('beans.pack.packCode')}
        hint={t('beans.pack.packCodeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('weightG')}
      />
      <FormDateField control={control} name="roastDate" label={t('beans.pack.roastDate')} />
      <Row align="flex-start">
        <FormTextField
          {...gramFieldProps}
          name="weightG"
          label={t('beans.pack.weight')}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('remainingG')}
        />
        <FormTextField
          {...gramFieldProps}
          name="remainingG"
          label={t('beans.pack.remaining')}
          returnKeyType="done"
        />
      </Row>
      {pack && canEdit && (
        <Card variant="list">
          <ListRow
            icon={Trash}
            title={t('beans.pack.delete')}
            subtitle={isOnline ? undefined : t('common.needsConnection')}
            trailing={remove.isBusy && <ActivityIndicator color={colors.primary} />}
            isDestructive
            disabled={!isOnline || remove.isBusy}
            onPress={remove.run}
          />
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  gramField: { flex: 1 },
});
