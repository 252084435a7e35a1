import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { updateSettings } from '@/commands/settings';
import {
  closeApp,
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

async function openCalculator(path, settings = {}) {
  await updateSettings(services, settings);
  await renderApp({ services, url: `/calculators/${path}` });
}

async function fillFields(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) await fillField(label, String(value));
}

describe('water temperature', () => {
  it.each([
    { source: 'King Arthur, 2018', target: 78, flour: 71, room: 72, friction: 22, expected: 69 },
    {
      source: 'Pizza Today, June 2018',
      target: 80,
      flour: 65,
      room: 75,
      friction: 35,
      expected: 65,
    },
  ])('matches $source in °F', async ({ target, flour, room, friction, expected }) => {
    await openCalculator('water-temperature', { tempUnit: 'F' });
    await fillFields({ 'Target dough': target, Flour: flour, Room: room, Friction: friction });
    expect(screen.getByLabelText(`Use water at: ${expected} °F`)).toBeOnTheScreen();
  });

  it.each([
    { tap: 80, required: 60, friction: 20, expectedIceGrams: 103 },
    { tap: 70, required: 30, friction: 50, expectedIceGrams: 217 },
  ])(
    "matches Koerner's ice table for tap $tap °F and water at $required °F",
    async ({ tap, required, friction, expectedIceGrams }) => {
      await openCalculator('water-temperature', { tempUnit: 'F' });
      await fillFields({
        'Target dough': 75,
        Flour: 70,
        Room: 75,
        Friction: friction,
        'Tap temp': tap,
        'All water': 1000,
      });
      expect(screen.getByLabelText(`Use water at: ${required} °F`)).toBeOnTheScreen();
      const [iceGrams] = screen.getByLabelText(/^Ice: /).props['aria-label'].match(/\d+/);
      expect(Math.abs(Number(iceGrams) - expectedIceGrams)).toBeLessThanOrEqual(5);
    },
  );

  it.each([
    [35, 'Use ice or adjust inputs'],
    [13, 'Use ice or adjust inputs'],
    [28, 'Too hot for yeast'],
  ])('warns at a target of %d °C: %s', async (target, expectedWarning) => {
    await openCalculator('water-temperature');
    await fillFields({ 'Target dough': target });
    expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
  });

  it('accepts frozen flour in °F', async () => {
    await openCalculator('water-temperature', { tempUnit: 'F' });
    await fillFields({ 'Target dough': 75, Flour: 10, Room: 90, Friction: 25 });
    expect(screen.getByLabelText('Use water at: 100 °F')).toBeOnTheScreen();
  });

  it('applies a measured friction', async () => {
    await openCalculator('water-temperature');
    await fillFields({ Friction: 5, 'Water was': 24, 'Dough was': 26 });
    await pressButton('Use this friction');
    expect(screen.getByLabelText('Friction')).toHaveDisplayValue('12');
  });

  describe('with an invalid input', () => {
    beforeEach(async () => {
      await openCalculator('water-temperature');
      await fillField('Flour', '-5');
    });

    it('shows the range of the field', () => {
      expect(screen.getByText('Enter 0 to 50 °C')).toBeOnTheScreen();
    });

    it('replaces the result with a prompt', () => {
      expect(screen.getByText('Check the fields below to see the answer')).toBeOnTheScreen();
    });

    it('disables saving', () => {
      expect(screen.getByRole('button', { name: 'Save to recipe' })).toBeDisabled();
    });
  });

  it('restores its inputs after a restart, in the current unit', async () => {
    await openCalculator('water-temperature');
    await fillField('Flour', '10');
    closeApp();
    await openCalculator('water-temperature', { tempUnit: 'F' });
    expect(screen.getByLabelText('Flour')).toHaveDisplayValue('50');
  });
});

describe("baker's percentage", () => {
  beforeEach(() => openCalculator('bakers-percent'));

  it('takes percentages of the added flour', async () => {
    await selectOption('% to weights');
    await pressControl('switch', 'Percent of added flour');
    await fillField('Water percent', '70');
    for (const label of ['Bread flour: 1,000 g', 'Water: 700 g', 'Starter: 200 g', 'Salt: 20 g']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('counts an added flour by its name', async () => {
    await pressButton('Add ingredient');
    await fillFields({ 'Ingredient 5 name': 'Rye', 'Rye weight': 250 });
    expect(screen.getByLabelText('Rye: 20%')).toBeOnTheScreen();
  });

  it('restores a removed row with Undo', async () => {
    await pressButton('Salt details');
    await pressButton('Remove');
    expect(screen.queryByLabelText('Salt: 2%')).not.toBeOnTheScreen();
    await pressButton('Undo');
    expect(screen.getByLabelText('Salt: 2%')).toBeOnTheScreen();
  });
});

describe('with the keyboard open at 320 × 568', () => {
  const originalWindow = Dimensions.get('window');
  const originalKeyboardMock = useKeyboardState.getMockImplementation();

  beforeAll(() => {
    Dimensions.set({ window: { ...originalWindow, width: 320, height: 568, fontScale: 1 } });
    useKeyboardState.mockImplementation((select) => select({ isVisible: true }));
  });

  afterAll(() => {
    Dimensions.set({ window: originalWindow });
    useKeyboardState.mockImplementation(originalKeyboardMock);
  });

  it('keeps the result and hides the title and the footer action', async () => {
    await openCalculator('hydration');
    expect(screen.getByLabelText('Hydration: 70%')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Back|Save to recipe/ })).not.toBeOnTheScreen();
  });
});

test('hydration gives the water to remove for a target', async () => {
  await openCalculator('hydration');
  await selectOption('65%');
  expect(screen.getByText('Remove 50 g water for 65%')).toBeOnTheScreen();
});

test('preferment reports a shortage of water', async () => {
  await openCalculator('preferment');
  await fillField('Flour share', '80');
  expect(screen.getByText('Preferment exceeds available water')).toBeOnTheScreen();
});

test('unit conversion answers in the weight unit of the settings', async () => {
  await openCalculator('conversion', { weightUnit: 'oz' });
  await selectOption('Weight');
  expect(screen.getByLabelText('1 lb is: 16 oz')).toBeOnTheScreen();
});

test('unit conversion answers an oven temperature with a dial setting', async () => {
  await openCalculator('conversion');
  await selectOption('Oven');
  expect(screen.getByLabelText('450 °F is: 230 °C')).toBeOnTheScreen();
});

test('hydration repeats weights in ounces as they were typed', async () => {
  await openCalculator('hydration', { weightUnit: 'oz' });
  await fillFields({ Flour: 32, Water: 24, Starter: '' });
  expect(screen.getByText('24 oz water ÷ 32 oz flour')).toBeOnTheScreen();
});

test('preferment splits weights in ounces exactly', async () => {
  await openCalculator('preferment', { weightUnit: 'oz' });
  await fillField('All flour', '40');
  expect(screen.getByLabelText('Poolish: 24 oz')).toBeOnTheScreen();
});
