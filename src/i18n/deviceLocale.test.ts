import { is24HourLanguage } from './deviceLocale';

it.each([
  ['de-DE', true],
  ['en-US', false],
])('gives %s a 24-hour clock: %s', (languageTag, expected) => {
  expect(is24HourLanguage(languageTag)).toBe(expected);
});
