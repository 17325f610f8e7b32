import { View } from 'react-native';
import type { DatePickerProps, Sharing } from '../../src/platform/services';

export const DATE_PICKER_TEST_ID = 'date-picker';

/** Exposes its props to `fireEvent(picker, 'confirm', date)` and `fireEvent(picker, 'cancel')`. */
export function TestDatePicker(props: DatePickerProps) {
  return props.isVisible ? <View testID={DATE_PICKER_TEST_ID} {...props} /> : null;
}

/** Returns haptics, keep-awake and sharing services, and the record of their calls. */
export function createRecordingServices() {
  const recorded = {
    haptics: [] as string[],
    isKeptAwake: false,
    texts: [] as string[],
    pdfs: [] as { fileName: string; html: string }[],
    files: [] as { fileName: string; mimeType: string; content: Buffer }[],
  };
  const sharing: Sharing = {
    shareText: async text => void recorded.texts.push(text),
    sharePdf: async pdf => void recorded.pdfs.push(pdf),
    async createFile(file) {
      const chunks: Buffer[] = [];
      return {
        append: async bytes => void chunks.push(Buffer.from(bytes)),
        share: async () => void recorded.files.push({ ...file, content: Buffer.concat(chunks) }),
        discard: async () => void chunks.splice(0),
      };
    },
  };
  const services = {
    sharing,
    haptics: { trigger: kind => void recorded.haptics.push(kind) },
    keepAwake: {
      activate: () => void (recorded.isKeptAwake = true),
      deactivate: () => void (recorded.isKeptAwake = false),
    },
  };
  return { recorded, services };
}
