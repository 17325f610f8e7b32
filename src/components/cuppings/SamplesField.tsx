import BeanIcon from 'lucide-react-native/icons/bean';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_SAMPLE_COUNT } from '../../../domain/limits';
import type { CuppingFormValues } from '../../hooks/cuppings/useCuppingForm';
import { useNewPack } from '../../hooks/cuppings/useNewPack';
import { useBoundField } from '../../hooks/useBoundField';
import { Card } from '../Card';
import { FieldMessage } from '../form/FieldMessage';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { SectionHeader } from '../SectionHeader';
import { EditableSampleList } from './EditableSampleList';
import { PackPickerSheet } from './PackPickerSheet';

export function SamplesField({ isTableMissing }: { isTableMissing: boolean }) {
  const { t } = useTranslation();
  const { control } = useFormContext<CuppingFormValues>();
  const { onChange, error } = useBoundField({ control, name: 'packIds' });
  const [packIds, isBlind] = useWatch({ control, name: ['packIds', 'blind'] });
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const openNewPackForm = useNewPack(packId => onChange([...packIds, packId]));
  const openPicker = () => setIsPickerVisible(true);
  const limitMessage =
    packIds.length >= MAX_SAMPLE_COUNT
      ? t('validation.tooManySamples', { max: MAX_SAMPLE_COUNT })
      : undefined;

  return (
    <>
      <SectionHeader
        variant="titleMedium"
        title={t('cuppings.samples.title', { sampleCount: packIds.length })}
        action={{ label: t('cuppings.samples.add'), icon: Plus, onPress: openPicker }}
      />
      <View>
        {packIds.length > 0 ? (
          <EditableSampleList packIds={packIds} isBlind={isBlind} onChange={onChange} />
        ) : (
          <Card variant="list">
            <ListRow
              leading={<IconTile icon={BeanIcon} />}
              title={t('cuppings.samples.emptyTitle')}
              subtitle={t(
                isTableMissing ? 'cuppings.samples.missingTable' : 'cuppings.samples.emptyMessage',
              )}
              hasChevron
              onPress={openPicker}
            />
          </Card>
        )}
        <FieldMessage error={error} hint={limitMessage} />
      </View>
      <PackPickerSheet
        isVisible={isPickerVisible}
        packIds={packIds}
        limitMessage={limitMessage}
        onChange={onChange}
        onNewPack={beanId => {
          setIsPickerVisible(false);
          openNewPackForm(beanId);
        }}
        onDismiss={() => setIsPickerVisible(false)}
      />
    </>
  );
}
