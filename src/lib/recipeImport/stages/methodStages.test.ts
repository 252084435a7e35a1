import { parseRecipeText } from '../parseRecipeText';

const INGREDIENTS = 'Levain\n20 g starter\n50 g flour\n50 g water\nDough\n450 g flour\n300 g water';

function parseMethod(method) {
  return parseRecipeText(`500 g flour\nMethod\n${method}`).stages;
}

it.each([
  ['Laissez lever 1 h 30.', 90],
  ['Rest 1 hour and 15 minutes.', 75],
  ['Rest an hour and a half.', 90],
  ['Rest for half an hour.', 30],
  ['Give it a 30-minute rest.', 30],
  ['Bake for twenty minutes.', 20],
  ['Proof for forty-five minutes.', 45],
  ['Store somewhere warm for 5 hours.', 300],
  ['Chill for 8 hours or up to 3 days.', 480],
  ['After 2 hours, shape the dough.', 0],
  ['Store for 3 days.', 0],
])('reads %j as %d min', (method, durationMin) => {
  const [stage] = parseMethod(method);
  expect([stage.durationMin, stage.review]).toEqual([durationMin, undefined]);
});

it.each([
  ['Proof 45 minutes to 1 hour.', 45, 'durationRange'],
  ['2 bis 3 Stunden gehen lassen.', 120, 'durationRange'],
  ['Bake 20 minutes covered and 25 minutes uncovered.', 25, 'multipleDurations'],
  ['Chill overnight.', 720, 'assumedDuration'],
  ['Chill for up to 24 hours.', 1440, 'assumedDuration'],
  ['Chill for 5 days.', 4320, 'assumedDuration'],
  ['Fold every 30 minutes, 3 times.', 120, 'assumedDuration'],
  ['Fold every 30 minutes.', 60, 'assumedDuration'],
  ['Bulk 4 hours with 4 sets of folds.', 240, 'assumedInterval'],
])('estimates %j as %d min for the reason %s', (method, durationMin, reason) => {
  expect(parseMethod(method)).toMatchObject([{ durationMin, review: { reason } }]);
});

it.each([
  ['Bulk 4 hours. Do four sets of folds, 30 minutes apart.', 30, 4],
  ['4 hours, folding every 30 minutes for the first 2 hours', 30, 4],
  ['Bulk 6 hours, folding every 30 minutes for 2 hours.', 30, 4],
  ['Bulk 5 hours. Fold every half hour during the first hour.', 30, 2],
  ['4 sets of folds', 30, 4],
  ['Bulk 5 hours. Do 3 coil folds in the first 2 hours.', 40, 3],
  ['Do 4 sets of folds. Wait 20 minutes between sets.', 20, 4],
  ['Stretch and fold, then rest 45 minutes. Repeat 3 more times.', 45, 4],
  ['Bulk 4 hours. Every 30 minutes, fold the dough 4 times. Do 3 sets.', 30, 3],
  ['Let rise 4 hours. Fold at 30, 60 and 90 minutes.', 30, 3],
  ['Let rise 4 hours. Fold after 30 and 90 minutes.', undefined, undefined],
  ['Laissez pointer 4 h avec 3 rabats toutes les 30 minutes.', 30, 3],
  ['Bulk 4 h, fold every 45 min x3.', 45, 3],
  ['Let rise 3 hours, folding every hour.', 60, undefined],
  ['Let rise 30 minutes, folding every hour.', undefined, undefined],
])('reads the reminders of %j', (method, expectedIntervalMin, expectedCount) => {
  const [stage] = parseMethod(method);
  expect([stage.reminderIntervalMin, stage.reminderCount]).toEqual([
    expectedIntervalMin,
    expectedCount,
  ]);
});

it('infers each kind, and treats the rise after shaping as the proof', () => {
  const stages = parseMethod(
    '1. Mix.\n2. Let rise 2 h.\n3. Shape.\n4. Let rise 1 h.\n5. Chill 12 h.\n6. Bake 40 min.',
  );
  expect(stages.map((stage) => stage.kind)).toEqual([
    'mix',
    'bulk',
    'shape',
    'proof',
    'coldProof',
    'bake',
  ]);
});

it('splits a step at each timed action', () => {
  const stages = parseMethod('Knead 10 min. Bake 20 min with the lid on, then 25 min without.');
  expect(stages.map((stage) => stage.durationMin)).toEqual([10, 20, 25]);
});

it('ignores an alternative when it infers the kind', () => {
  expect(parseMethod('Let rise 1 hour, or leave in the fridge.')).toMatchObject([{ kind: 'bulk' }]);
});

it('ignores a copy of the method above the ingredients', () => {
  const method = 'Method\nBake 40 minutes.';
  const { stages } = parseRecipeText(`${method}\nIngredients\n500 g flour\n10 g salt\n${method}`);
  expect(stages).toHaveLength(1);
});

it.each([
  ['## Bulk (4 hours)\nKeep it warm.', [240]],
  ['## Dough (4 hours)\nKnead well.\nLet rise 3 hours.', [0, 180]],
])('reads the time in the title of %j only for a single stage', (method, expectedDurations) => {
  expect(parseMethod(method).map((stage) => stage.durationMin)).toEqual(expectedDurations);
});

it('merges untimed steps with the wait that follows them', () => {
  expect(parseMethod('1. Find a bowl.\n2. Mix well.\n3. Rest 30 min.')).toMatchObject([
    { kind: 'mix', durationMin: 30, instructions: 'Find a bowl.\nMix well.\nRest 30 min.' },
  ]);
});

it('keeps the activity when the timed sentence names none', () => {
  expect(parseMethod('Bake until dark. It takes 40 minutes.')).toMatchObject([{ kind: 'bake' }]);
});

it('joins a sentence that was wrapped', () => {
  const stages = parseMethod('Cover the bowl with a cloth and let the dough rise for 2\nhours.');
  expect(stages).toMatchObject([{ durationMin: 120 }]);
});

it.each([
  '1. **Autolyse:** leave for 1 h.',
  'Autolyse\nLeave for 1 h.',
  '## **2. Autolyse (optional)**\nLeave for 1 h.',
  '### Step 1 - Autolyse\nLeave for 1 h.',
])('takes the title from %j', (method) => {
  expect(parseMethod(method)).toMatchObject([
    { title: 'Autolyse', instructions: 'Leave for 1 h.' },
  ]);
});

describe('a levain section', () => {
  it.each([
    ['a labelled step', 'Levain: stir and leave for 10 hours.\nMix the dough.'],
    [
      'a first step that builds it',
      '1. Mix the levain.\n2. Let it ferment 10 hours.\n3. Mix the dough.',
    ],
  ])('takes its duration from %s', (_, method) => {
    expect(parseRecipeText(`${INGREDIENTS}\nMethod\n${method}`).stages).toMatchObject([
      { kind: 'preferment', title: 'Levain', durationMin: 600 },
      { kind: 'mix' },
    ]);
  });

  it('does not take the step that mixes the dough', () => {
    const text = `${INGREDIENTS}\nMethod\nAdd the levain and salt, and let rise 4 hours.`;
    expect(parseRecipeText(text).stages.map((stage) => stage.durationMin)).toEqual([0, 240]);
  });

  it('weighs only its own rows at the preferment stage', () => {
    const { ingredients, stages } = parseRecipeText(INGREDIENTS);
    expect(
      ingredients.filter((row) => row.stageId === stages[0].id).map((row) => row.grams),
    ).toEqual([20, 50, 50]);
  });

  it('is followed by a mixing stage when there is no method', () => {
    expect(parseRecipeText(INGREDIENTS).stages.map((stage) => stage.kind)).toEqual([
      'preferment',
      'mix',
    ]);
  });

  it('is not a stage when it is the whole recipe', () => {
    expect(parseRecipeText('Levain\n20 g starter\n50 g flour').stages).toEqual([]);
  });
});
