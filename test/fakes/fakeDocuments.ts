/** Records what is shared. A test sets `clipboardText` and `pickedText` to what the baker provides. */
export function createFakeDocuments() {
  const documents = {
    clipboardText: '',
    pickedText: undefined,
    shared: [],
    readClipboardText: async () => documents.clipboardText,
    shareText: async (text) => void documents.shared.push({ text }),
    shareJsonFile: async (fileName, json) => void documents.shared.push({ fileName, json }),
    sharePdf: async (fileName, html) => void documents.shared.push({ fileName, html }),
    async pickFile() {
      const text = documents.pickedText;
      return text === undefined
        ? undefined
        : { byteCount: Buffer.byteLength(text), readText: async () => text };
    },
    async deleteTemporaryFiles() {
      documents.shared = [];
    },
  };
  return documents;
}
