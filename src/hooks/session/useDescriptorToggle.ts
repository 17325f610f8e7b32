import { useTranslation } from 'react-i18next';

import {
  addDescriptor,
  hasDescriptor,
  removeDescriptor,
  type Descriptor,
} from '../../../domain/descriptors';
import { LIMITS, MAX_DESCRIPTOR_COUNT } from '../../../domain/limits';
import { useToast } from '../../context/ToastContext';
import type { ScoreEditor } from '../../data/scoreEditor';

/** Returns a function that adds or removes a descriptor, and returns whether it added one. */
export function useDescriptorToggle(editor: ScoreEditor) {
  const { t } = useTranslation();
  const { showMessage } = useToast();

  return function toggleDescriptor(descriptor: Descriptor): boolean {
    const fields = editor.state.getState();
    if (hasDescriptor(fields, descriptor)) {
      editor.saveChanges(saved => removeDescriptor(saved, descriptor));
      return false;
    }
    const maxLength = LIMITS.customDescriptor.max;
    if (descriptor.kind === 'custom' && Array.from(descriptor.text).length > maxLength) {
      showMessage(t('validation.tooLong', { max: maxLength }));
      return false;
    }
    const changes = addDescriptor(fields, descriptor);
    if (!changes) {
      showMessage(t(`descriptors.limit.${descriptor.kind}`, { max: MAX_DESCRIPTOR_COUNT }));
      return false;
    }
    editor.saveChanges(() => changes);
    return true;
  };
}
