import { screen } from '@testing-library/react-native';

import { updateRecipe } from '@/commands/recipes';
import { listPlans } from '@/db/repositories/plans';
import { buildStage, seedRecipe } from '@test/factories';
import { parseJanuaryTime, seedPlan, SOURDOUGH } from '@test/plannerFactories';
import {
  advanceMinutes,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  selectOption,
} from '@test/renderApp';
import { createTestServices } from '@test/testServices';

let services;

beforeEach(() => {
  services = createTestServices();
});

function readPlans() {
  return services.database.read(listPlans);
}

describe('a new plan', () => {
  beforeEach(async () => {
    await renderApp({ services, url: `/recipes/${await seedRecipe(services, SOURDOUGH)}?scale=2` });
    await pressButton('Plan');
  });

  it("is saved with the chosen day, the stepped time and the recipe screen's scale", async () => {
    await selectOption('Sun 10');
    await fillField('Ready at', '1030');
    await pressButton('Ready at: later');
    await pressButton('Remind me to start');
    expect(await readPlans()).toMatchObject([
      { readyAt: parseJanuaryTime('10 10:45'), scaleFactor: 2 },
    ]);
  });

  it('cannot be saved with an unreadable time', async () => {
    await fillField('Ready at', '9:75');
    expect(screen.getByText('Enter a time like 7:30 pm or 19:30')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Remind me to start' })).toBeDisabled();
  });

  it('states a changed cold proof and its bounds', async () => {
    await selectOption('Start at');
    await fillField('Start at', '10am');
    expect(
      screen.getByText('Retard: 16 h 15 min instead of 12 h. It can take 8 h to 18 h.'),
    ).toBeOnTheScreen();
  });

  it('lengthens the bulk for a cold dough', async () => {
    await fillField('Expected dough temperature', '20');
    expect(screen.getByText('Bulk: 8 h 10 min instead of 5 h.')).toBeOnTheScreen();
  });

  describe('that starts at 22:00', () => {
    beforeEach(async () => {
      await selectOption('Start at');
      await fillField('Start at', '22:00');
    });

    it('names the conflict', () => {
      expect(screen.getByText('Fold would be due today at 11:15 PM.')).toBeOnTheScreen();
    });

    it('takes an alternative time', async () => {
      await pressButton(/^Start today at 5:15/);
      expect(screen.getByText('Nothing to do from 11:00 PM to 7:00 AM')).toBeOnTheScreen();
    });

    it('fits once quiet hours are off', async () => {
      await pressButton(/^Quiet hours/);
      await pressControl('switch', 'Keep these hours free');
      await pressButton('Save');
      expect(screen.getByRole('button', { name: 'Remind me to start' })).toBeEnabled();
    });

    it('fits around edited quiet hours', async () => {
      await pressButton(/^Quiet hours/);
      await fillField('From', '4 am');
      await fillField('Until', 'noon');
      await pressButton('Save');
      expect(screen.getByText('Nothing to do from 4:00 AM to 12:00 PM')).toBeOnTheScreen();
    });
  });
});

describe('a saved plan', () => {
  beforeEach(async () => {
    await seedPlan(services, { scaleFactor: 2 });
    await renderApp({ services, url: '/timers' });
  });

  it('starts from the top of Timers once it is due', async () => {
    await advanceMinutes(60);
    await pressButton('Start now');
    expect(screen.getByRole('checkbox', { name: 'Flour, 2,000 g' })).toBeOnTheScreen();
  });

  it('returns to Timers from a bake that was started early', async () => {
    await pressButton(/Start today at 10:00/);
    await pressButton('Start now');
    await pressButton('Back');
    expect(screen.getByText('1 waiting')).toBeOnTheScreen();
  });

  it('is replaced when its time is changed', async () => {
    await pressButton(/^Sourdough/);
    await pressButton('Change');
    await fillField('Start at', '2pm');
    await pressButton('Save changes');
    expect(await readPlans()).toMatchObject([{ startAt: parseJanuaryTime('08 14:00') }]);
  });

  it('is restored by Undo', async () => {
    await pressButton(/^Sourdough/);
    await pressButton('Delete plan');
    await pressButton('Undo');
    expect(screen.getByRole('heading', { name: 'Upcoming' })).toBeOnTheScreen();
  });
});

it('flags a plan whose recipe has gained a stage', async () => {
  const { recipeId } = await seedPlan(services);
  const stages = [...SOURDOUGH.stages, buildStage('Cool', 60)];
  await updateRecipe(services, recipeId, { ...SOURDOUGH, stages });
  await renderApp({ services, url: '/timers' });
  expect(screen.getByText('Recipe times changed')).toBeOnTheScreen();
});
