import { fireEvent, waitFor } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';

/** Reads an exported file with a parser other than the app's, as one object per row. */
export function parseCsv(content: Uint8Array) {
  const text = new TextDecoder('utf-16le', { fatal: true }).decode(content);
  return parse(text, { delimiter: '\t', record_delimiter: '\r\n', columns: true });
}

/** Polls by label, which is much cheaper than by role on a deep navigation stack. */
export async function pressLabel(phone, label) {
  const element = await phone.screen.findByLabelText(label);
  await waitFor(() => expect(element).toBeEnabled());
  fireEvent.press(element);
}

/** Presses a button and returns the `pdfs` or `files` entry that it shares. */
export async function pressAndShare(phone, buttonName, kind: 'pdfs' | 'files') {
  const sharedItems = phone.recorded[kind];
  const previousCount = sharedItems.length;
  await pressLabel(phone, buttonName);
  await waitFor(() => expect(sharedItems).toHaveLength(previousCount + 1));
  return sharedItems.at(-1);
}

export async function exportRows(phone, buttonName) {
  return parseCsv((await pressAndShare(phone, buttonName, 'files')).content);
}
