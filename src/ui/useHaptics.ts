import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import { useTheme } from '@/theme/ThemeProvider';

type HapticKind = 'selection' | 'alert';

/** Returns a function that plays a haptic unless the baker has turned them off. */
export function useHaptics(): (kind: HapticKind) => void {
  const { isHapticsEnabled } = useTheme();
  return (kind) => {
    if (!isHapticsEnabled) return;
    const feedback =
      kind === 'alert' ? notificationAsync(NotificationFeedbackType.Warning) : selectionAsync();
    // A device without a vibration motor rejects, which the baker need not hear about.
    feedback.catch(() => undefined);
  };
}
