import { storedCalculators } from '@/db/repositories/calculators';
import { DEFAULT_HYDRATION_INPUTS } from '@/lib/calculators/hydration';
import { seedRecipe } from '@test/factories';
import { createTestServices } from '@test/testServices';

import { readRecipe, saveCalculatorInputs, setCalculatorRecipe } from './calculators';

let services;

beforeEach(() => {
  services = createTestServices();
});

function readState(name) {
  return services.database.read(storedCalculators[name].read);
}

test('saveCalculatorInputs does not replace a blank input with its default', async () => {
  await saveCalculatorInputs(services, 'hydration', {
    ...DEFAULT_HYDRATION_INPUTS,
    waterGrams: undefined,
  });
  expect((await readState('hydration')).inputs.waterGrams).toBeUndefined();
});

test('readRecipe rejects a deleted recipe', async () => {
  await expect(readRecipe(services, 'deleted')).rejects.toMatchObject({
    messageKey: 'common.recordDeleted',
  });
});

describe.each(['bakersPercent', 'preferment'])('setCalculatorRecipe for %s', (name) => {
  it('stores the recipe id', async () => {
    const recipeId = await seedRecipe(services);
    await setCalculatorRecipe(services, name, recipeId);
    expect(await readState(name)).toMatchObject({ recipeId, revision: 1 });
  });

  it('restores the defaults without a recipe id', async () => {
    const { inputs } = await readState(name);
    await setCalculatorRecipe(services, name, await seedRecipe(services));
    await setCalculatorRecipe(services, name, undefined);
    expect(await readState(name)).toEqual({ inputs, revision: 2 });
  });
});
