import * as fc from 'fast-check';

import { NOW } from '../clock';

fc.configureGlobal({ seed: 20270108 });

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});
