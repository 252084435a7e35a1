export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Removes binary floating-point error: 649.9999999999999 becomes 650. */
export function removeFloatError(value: number): number {
  return Number(value.toPrecision(12));
}
