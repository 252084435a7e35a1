import { joinDuration, splitDuration } from './time';

it('splits seconds into hours, minutes and seconds', () => {
  expect(splitDuration(13_330)).toEqual({ hours: 3, minutes: 42, seconds: 10 });
});

it.each([
  [{ hours: 1.5 }, 5400],
  [{ minutes: 90, seconds: 5 }, 5405],
])('joins %j into %d seconds', (parts, expected) => {
  expect(joinDuration(parts)).toBe(expected);
});
