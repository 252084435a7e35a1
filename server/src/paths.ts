// Directories that are deployed beside dist/.
import { resolve } from 'node:path';

const PACKAGE_DIRECTORY = resolve(import.meta.dirname, '..');

export const BUNDLED_MEDIA_DIRECTORY = resolve(PACKAGE_DIRECTORY, 'media');
export const MIGRATIONS_DIRECTORY = resolve(PACKAGE_DIRECTORY, 'migrations');
export const PUBLIC_DIRECTORY = resolve(PACKAGE_DIRECTORY, 'public');
