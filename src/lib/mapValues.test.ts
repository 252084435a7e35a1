import { mapValues } from './mapValues';

it('maps each value and keeps its key', () => {
  expect(mapValues({ small: 1, large: 2 }, (size) => size * 4)).toEqual({ small: 4, large: 8 });
});
