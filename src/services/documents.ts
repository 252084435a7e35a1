import { getStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

/** Moves text and files into and out of the app. A file name must contain no path separator. */
export interface Documents {
  readClipboardText(): Promise<string>;
  shareText(text: string): Promise<void>;
  shareJsonFile(fileName: string, json: string): Promise<void>;
  /** Renders `html` and opens the share sheet, which also offers printing. */
  sharePdf(fileName: string, html: string): Promise<void>;
  /** Returns undefined when the baker cancels. */
  pickFile(): Promise<PickedFile | undefined>;
  /** Deletes the copies that sharing and picking leave in the cache directory. */
  deleteTemporaryFiles(): Promise<void>;
}

const SHARED_DIRECTORY_NAME = 'shared';
const PICKER_DIRECTORY_NAME = 'DocumentPicker';
/** In points. iOS ignores the CSS page margin, which Android uses. */
const IOS_PAGE_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

function createSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export function createDeviceDocuments(): Documents {
  return {
    readClipboardText: () => getStringAsync(),
    async shareText(message) {
      await Share.share({ message });
    },
    async shareJsonFile(fileName, json) {
      const file = createSharedFile(fileName);
      file.create({ overwrite: true });
      file.write(json);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },
    async sharePdf(fileName, html) {
      const { uri } = await printToFileAsync({ html, margins: IOS_PAGE_MARGINS });
      const file = createSharedFile(fileName);
      await new File(uri).move(file, { overwrite: true });
      await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },
    async pickFile() {
      // Cloud drives report JSON under several MIME types, so the content decides.
      const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
      if (!asset) return undefined;
      const file = new File(asset.uri);
      return { byteCount: file.size, readText: () => file.text() };
    },
    async deleteTemporaryFiles() {
      for (const name of [SHARED_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
        const directory = new Directory(Paths.cache, name);
        if (directory.exists) directory.delete();
      }
    },
  };
}
