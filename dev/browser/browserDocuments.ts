import { getDocumentAsync } from 'expo-document-picker';

import type { Documents } from '@/services/documents';

async function downloadText(fileName: string, text: string, type: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type }));
  link.download = fileName;
  link.click();
}

/** Sharing downloads a file. A PDF downloads as the HTML that a phone would render. */
export function createBrowserDocuments(): Documents {
  return {
    readClipboardText: () => navigator.clipboard.readText(),
    shareText: (text) => downloadText('shared.txt', text, 'text/plain'),
    shareJsonFile: (fileName, json) => downloadText(fileName, json, 'application/json'),
    sharePdf: (fileName, html) => downloadText(`${fileName}.html`, html, 'text/html'),
    async pickFile() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      return file && { byteCount: file.size, readText: () => file.text() };
    },
    deleteTemporaryFiles: async () => undefined,
  };
}
