// A warning fails its test. A test that expects one replaces the spy's implementation.
import { format } from 'node:util';

let messages = [];

beforeEach(() => {
  messages = [];
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...args) => messages.push(format(...args)));
  }
});

afterEach(() => {
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
