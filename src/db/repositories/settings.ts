import { DEFAULT_SETTINGS } from '@/lib/settings';

import { defineStoredValue } from './storedValue';

export const storedSettings = defineStoredValue('settings', DEFAULT_SETTINGS);
