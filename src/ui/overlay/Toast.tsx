import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/ThemeProvider';
import { controlHeight, radius, spacing } from '@/theme/tokens';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useEntranceStyle } from '../useEntranceStyle';
import { TopLayer } from './TopLayer';
import type { ToastOptions } from './useOverlay';

const TIMEOUT_MS = 4000;
const TIMEOUT_WITH_ACTION_MS = 7000;

interface ToastProps extends ToastOptions {
  bottomInset: number;
  onClose: () => void;
}

export function Toast({ message, icon, action, bottomInset, onClose }: ToastProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entranceStyle = useEntranceStyle(8);
  const handleTimeout = useEffectEvent(onClose);
  const timeoutMs = action ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timeout = setTimeout(() => handleTimeout(), timeoutMs);
    return () => clearTimeout(timeout);
  }, [message, timeoutMs]);

  function handleAction(): void {
    onClose();
    action?.onPress();
  }

  return (
    <TopLayer isModal={false}>
      <KeyboardStickyView
        style={[
          styles.container,
          { marginBottom: Math.max(bottomInset, insets.bottom) + spacing.sm },
        ]}
      >
        <Animated.View role="status" style={[styles.toast, entranceStyle]}>
          {icon && <Icon name={icon} color="background" />}
          <Text variant="bodyBold" color="background" flex={1} style={styles.message}>
            {message}
          </Text>
          {action && (
            <Touchable onPress={handleAction} style={styles.action}>
              <Text variant="button" color="background" style={styles.actionLabel}>
                {action.label}
              </Text>
            </Touchable>
          )}
        </Animated.View>
      </KeyboardStickyView>
    </TopLayer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { marginHorizontal: spacing.md, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: controlHeight.field,
    paddingHorizontal: spacing.insideCard,
    borderRadius: radius.button,
    backgroundColor: colors.text,
    // Only the action takes touches, so a toast never blocks the screen under it.
    pointerEvents: 'box-none',
  },
  message: { paddingVertical: spacing.md, pointerEvents: 'none' },
  action: {
    minHeight: controlHeight.minimum,
    minWidth: controlHeight.minimum,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
