import { defineStoredValue } from './storedValue';

interface AlertState {
  /** The app has explained why it needs notifications. */
  hasShownExplanation: boolean;
  /** Android reports "denied" before the first request, so the request itself is recorded. */
  hasRequestedPermission: boolean;
  testAlertAt?: number;
}

export const storedAlertState = defineStoredValue<AlertState>('alertState', {
  hasShownExplanation: false,
  hasRequestedPermission: false,
});
