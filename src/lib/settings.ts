import type { UnitSettings } from './units';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export interface Settings extends UnitSettings {
  theme: (typeof THEME_PREFERENCES)[number];
  isLargeTextEnabled: boolean;
  isHapticsEnabled: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  weightUnit: 'g',
  tempUnit: 'C',
  isLargeTextEnabled: false,
  isHapticsEnabled: true,
};
