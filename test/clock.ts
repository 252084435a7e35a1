/** The fake clock's time at the start of every test: 09:00 in the tests' time zone, Berlin. */
export const NOW = Date.parse('2027-01-08T09:00:00+01:00');

export function getTimeAfter(minutes) {
  return NOW + minutes * 60_000;
}
