import type { Sharing } from '../../src/platform/services';

function downloadFile(fileName: string, content: string, mimeType: string) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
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
  shareText: async text => downloadFile('cupmark.txt', text, 'text/plain'),
  sharePdf: async ({ html }) => printHtml(html),
};
