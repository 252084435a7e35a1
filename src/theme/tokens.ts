export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  betweenCards: 14,
  insideCard: 16,
  screenMargin: 20,
  xl: 28,
} as const;

export const radius = {
  checkbox: 12,
  field: 14,
  button: 16,
  card: 22,
  highlightCard: 26,
  sheet: 30,
  pill: 999,
} as const;

export const borderWidth = { thin: 1, outline: 2 } as const;

export const controlHeight = {
  chip: 40,
  minimum: 48,
  field: 52,
  button: 56,
  largeButton: 68,
} as const;

export const shadowOffset = { button: 3, card: 4, highlightCard: 5 } as const;

export const opacity = { pressed: 0.6, disabled: 0.45 } as const;

export const motion = {
  pressInMs: 90,
  pressOutMs: 160,
  fadeMs: 160,
  spring: { damping: 28, stiffness: 320, mass: 0.8 },
} as const;
