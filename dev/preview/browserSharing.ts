import type { Sharing } from '../../src/platform/services';

function downloadFile(fileName: string, chunks: BlobPart[], mimeType: string) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Opens the browser's print dialog, which can save `html` as a PDF. */
function printHtml(html: string) {
  document.getElementById('print-frame')?.remove();
  const frame = document.createElement('iframe');
  frame.id = 'print-frame';
  frame.hidden = true;
  frame.srcdoc = html;
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}

export const browserSharing: Sharing = {
  shareText: async text => downloadFile('cupmark.txt', [text], 'text/plain'),
  sharePdf: async ({ html }) => printHtml(html),
  async createFile({ fileName, mimeType }) {
    const chunks: BlobPart[] = [];
    return {
      append: async bytes => void chunks.push(bytes.slice()),
      share: async () => downloadFile(fileName, chunks, mimeType),
      discard: async () => void chunks.splice(0),
    };
  },
};
