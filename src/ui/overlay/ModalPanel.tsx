import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/ThemeProvider';
import { borderWidth, radius, spacing } from '@/theme/tokens';

import { Text } from '../Text';
import { useEntranceStyle } from '../useEntranceStyle';
import { Scrim } from './Scrim';
import { TopLayer } from './TopLayer';

const OPENING_DURATION_MS = 300;

interface ModalPanelProps extends PropsWithChildren {
  title: string;
  /** Stays visible when the content scrolls. */
  footer?: ReactNode;
  onDismiss: () => void;
}

/** The frame of a dialog or a menu: a titled card within reach of the thumb. */
export function ModalPanel({ title, footer, onDismiss, children }: ModalPanelProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entranceStyle = useEntranceStyle(60);
  const [isOpening, setIsOpening] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setIsOpening(false), OPENING_DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <TopLayer isModal>
      <Scrim onPress={onDismiss} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        style={[
          styles.panel,
          { marginTop: insets.top + spacing.md, marginBottom: insets.bottom + spacing.md },
          entranceStyle,
        ]}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {children}
        </ScrollView>
        {footer !== undefined && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
      {/* Absorbs the second half of a double tap, which could otherwise confirm a deletion. */}
      {isOpening && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </TopLayer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    flexShrink: 1,
    marginHorizontal: spacing.md,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    borderWidth: borderWidth.outline,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  footer: { padding: spacing.screenMargin, paddingTop: 0 },
  content: { gap: spacing.md, padding: spacing.screenMargin },
}));
