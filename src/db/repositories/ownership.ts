import { EMPTY_OWNERSHIP } from '@/lib/learn/ownership';

import { defineStoredValue } from './storedValue';

export const storedOwnership = defineStoredValue('ownership', EMPTY_OWNERSHIP);
