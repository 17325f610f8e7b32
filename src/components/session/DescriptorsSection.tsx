import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getDescriptorKey, listDescriptors, removeDescriptor } from '../../../domain/descriptors';
import type { ScoreEditor } from '../../data/scoreEditor';
import { useScoreFields } from '../../hooks/session/useScoreFields';
import { getDescriptorLabel } from '../../i18n/labels';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { DescriptorPicker } from './DescriptorPicker';

export function DescriptorsSection({
  editor,
  disabled,
}: {
  editor: ScoreEditor;
  disabled: boolean;
}) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const descriptors = listDescriptors(useScoreFields(editor, ['descriptors', 'customDescriptors']));
  const closePicker = () => setIsPickerOpen(false);

  if (disabled) {
    return (
      descriptors.length > 0 && (
        <Row isWrapping>
          {descriptors.map(descriptor => (
            <Badge key={getDescriptorKey(descriptor)} label={getDescriptorLabel(t, descriptor)} />
          ))}
        </Row>
      )
    );
  }

  return (
    <ChipRow>
      {descriptors.map(descriptor => {
        const name = getDescriptorLabel(t, descriptor);
        return (
          <Chip
            key={getDescriptorKey(descriptor)}
            role="button"
            isSelected
            icon={null}
            trailingIcon={X}
            label={name}
            aria-label={t('descriptors.remove', { name })}
            onPress={() => editor.saveChanges(saved => removeDescriptor(saved, descriptor))}
          />
        );
      })}
      <Chip
        role="button"
        icon={Plus}
        label={t('descriptors.add')}
        onPress={() => setIsPickerOpen(true)}
      />
      <Sheet
        isFullHeight
        isVisible={isPickerOpen}
        title={t('descriptors.title')}
        onDismiss={closePicker}
        footer={<Button label={t('common.done')} onPress={closePicker} />}
      >
        <DescriptorPicker editor={editor} />
      </Sheet>
    </ChipRow>
  );
}
