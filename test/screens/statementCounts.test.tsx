import { commitChange } from '@/commands/commitChange';
import { closeApp, renderApp } from '@test/renderApp';
import { createTestServices } from '@test/testServices';

import { insertLargeRecipeBook, insertMaximumTimers } from '../../dev/sampleData/benchmarkData';

async function createServicesWithData(recipeCount, insertMoreData = async () => undefined) {
  const services = createTestServices();
  await commitChange(services, (tx, now) => insertLargeRecipeBook(tx, recipeCount, now));
  await commitChange(services, insertMoreData);
  return services;
}

async function countStatements(services, url) {
  const statementSpy = jest.spyOn(services.connection, 'executeStatement');
  await renderApp({ services, url });
  closeApp();
  return statementSpy.mock.calls.length;
}

it.each([
  '/',
  '/recipes/brioche-1',
  '/timers',
  '/starter',
  '/starters/two-years',
  '/production',
  '/production/wholesale',
])('runs no more SQL statements for %s with five times the rows', async (url) => {
  const expectedCount = await countStatements(await createServicesWithData(20), url);
  expect(await countStatements(await createServicesWithData(100, insertMaximumTimers), url)).toBe(
    expectedCount,
  );
});
