import { CommandError } from './commandError';
import type { Services } from './services';

/** Keeps a name of four-byte characters within the 255 bytes that file systems allow. */
const MAX_FILE_NAME_LENGTH = 60;

function createFileName(title: string, extension: string): string {
  const safeTitle = title.replace(/[\s\\/:*?"<>|#%.]+/g, ' ').trim();
  return `${[...safeTitle].slice(0, MAX_FILE_NAME_LENGTH).join('') || 'Loafwright'}.${extension}`;
}

function throwShareError(error: unknown): never {
  throw new CommandError('common.shareFailed', `Sharing failed: ${String(error)}`);
}

export function shareText({ documents }: Services, text: string): Promise<void> {
  return documents.shareText(text).catch(throwShareError);
}

export function sharePdf({ documents }: Services, title: string, markup: string): Promise<void> {
  return documents.sharePdf(createFileName(title, 'pdf'), markup).catch(throwShareError);
}

export function shareJsonFile({ documents }: Services, title: string, json: string): Promise<void> {
  return documents.shareJsonFile(createFileName(title, 'json'), json).catch(throwShareError);
}
