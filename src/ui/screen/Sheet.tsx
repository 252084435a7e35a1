import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardEvents } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/i18n/i18n';
import { createThemedStyles } from '@/theme/ThemeProvider';
import { borderWidth, motion, radius, spacing } from '@/theme/tokens';

import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Scrim } from '../overlay/Scrim';
import { Text } from '../Text';
import { useEntranceStyle } from '../useEntranceStyle';
import { Footer } from './Footer';
import { goBack } from './goBack';

const DISMISS_DISTANCE = 100;

interface SheetProps extends PropsWithChildren {
  title: string;
  footer: ReactNode;
  /** For content whose height changes while typing, which would otherwise move the fields. */
  isFullHeight?: boolean;
}

/** The content of a route under `app/(sheets)`, which is presented as a transparent modal. */
export function Sheet({ title, footer, isFullHeight, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const entranceStyle = useEntranceStyle(240);
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      // The sheet springs back in every case, because unsaved changes can keep it open.
      dragOffset.set(withSpring(0, motion.spring));
      if (translationY > DISMISS_DISTANCE) goBack();
    });

  // The keyboard shrinks the scroll view, which can leave the focused field outside it.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y: y - spacing.xl }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <View style={styles.root}>
      <Scrim onPress={goBack} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + spacing.md }]}
      >
        <Animated.View
          style={[styles.shrinkable, isFullHeight && styles.fullHeight, entranceStyle]}
        >
          <Animated.View
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={goBack}
            style={[styles.sheet, dragStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                <Row gap="md">
                  <Text role="heading" variant="title" numberOfLines={2} flex={1}>
                    {title}
                  </Text>
                  <IconButton icon="close" label={t('common.close')} onPress={goBack} />
                </Row>
              </View>
            </GestureDetector>
            <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" tabIndex={0}>
              <View ref={contentRef} collapsable={false} style={styles.content}>
                {children}
              </View>
            </ScrollView>
            <Footer>{footer}</Footer>
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, overflow: 'hidden' },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  shrinkable: { flexShrink: 1 },
  fullHeight: { flexGrow: 1 },
  sheet: {
    flexGrow: 1,
    flexShrink: 1,
    overflow: 'hidden',
    // The side borders sit outside the screen, which leaves the outline on the top edge.
    marginHorizontal: -borderWidth.outline,
    borderWidth: borderWidth.outline,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  header: { gap: spacing.sm, paddingHorizontal: spacing.screenMargin, paddingVertical: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 46,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.fieldOutline,
  },
  content: { gap: spacing.betweenCards, padding: spacing.screenMargin, paddingTop: spacing.xs },
}));
