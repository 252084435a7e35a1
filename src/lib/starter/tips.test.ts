import { getDailyTip, getTipTopic, TIPS } from './tips';

it.each([
  ['establishing', 'establishing'],
  ['weak', 'strengthening'],
  ['unmeasured', 'maintenance'],
  ['active', 'maintenance'],
  ['strong', 'maintenance'],
])('maps level %s to topic %s', (level, expectedTopic) => {
  expect(getTipTopic({ level })).toBe(expectedTopic);
});

it('returns the guide in order over the first 14 days', () => {
  const tips = Array.from({ length: 14 }, (_, index) =>
    getDailyTip({ level: 'establishing', dayNumber: index + 1 }),
  );
  expect(tips).toEqual(TIPS.establishing);
});

it('starts a topic again after its last tip', () => {
  const dayNumber = 2 * TIPS.maintenance.length + 1;
  expect(getDailyTip({ level: 'strong', dayNumber })).toBe(TIPS.maintenance[0]);
});

it.each(['strengthening', 'maintenance'])('bundles at least 8 %s tips', (topic) => {
  expect(TIPS[topic].length).toBeGreaterThanOrEqual(8);
});
