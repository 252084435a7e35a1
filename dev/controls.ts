import type { Services } from '@/commands/services';

/** A button in the browser's dev panel, or an item in Expo's dev menu on a phone. */
export interface DevControl {
  group: string;
  label: string;
  /** The app restarts afterwards, unless `keepsAppMounted` is set. */
  run: () => void | Promise<void>;
  keepsAppMounted?: boolean;
}

export interface DevEnvironment {
  services: Services;
  controls: DevControl[];
}
