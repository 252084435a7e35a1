import { createTestServices } from '@test/testServices';

import { shareJsonFile, sharePdf, shareText } from './documents';

let services;

beforeEach(() => {
  services = createTestServices();
});

it('shares text unchanged', async () => {
  await shareText(services, '500 g flour');
  expect(services.documents.shared).toEqual([{ text: '500 g flour' }]);
});

it('names a PDF after its title', async () => {
  await sharePdf(services, 'Pain à l’ail', '<p></p>');
  expect(services.documents.shared).toEqual([{ fileName: 'Pain à l’ail.pdf', html: '<p></p>' }]);
});

it('names a JSON file after its title', async () => {
  await shareJsonFile(services, 'Export', '{}');
  expect(services.documents.shared).toEqual([{ fileName: 'Export.json', json: '{}' }]);
});

describe('the file name', () => {
  it.each([
    ['omits path separators', '../Rye/spelt\\mix', 'Rye spelt mix.pdf'],
    ['omits characters that a file URI reserves', '100% rye #2?', '100 rye 2.pdf'],
    ['defaults to the app name', '...', 'Loafwright.pdf'],
    ['is truncated to 60 code points', '🥖'.repeat(80), `${'🥖'.repeat(60)}.pdf`],
  ])('%s', async (_description, title, expectedFileName) => {
    await sharePdf(services, title, '');
    expect(services.documents.shared[0].fileName).toBe(expectedFileName);
  });
});

it.each([
  ['shareText', shareText],
  ['sharePdf', sharePdf],
  ['shareJsonFile', shareJsonFile],
])('reports a failure of %s as a CommandError', async (methodName, command) => {
  jest.spyOn(services.documents, methodName).mockRejectedValue(new Error('ENOSPC'));
  await expect(command(services, 'Title', '')).rejects.toMatchObject({
    messageKey: 'common.shareFailed',
  });
});
