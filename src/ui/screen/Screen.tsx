import { type PropsWithChildren, type ReactNode, type Ref, useState } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/tokens';

import { Footer } from './Footer';
import { ScreenFrame } from './ScreenFrame';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** Leaves room under the focused field for its error or its suggestions. */
const FOCUSED_FIELD_MARGIN = 72;

export type ScreenScrollView = KeyboardAwareScrollViewRef;

interface ScreenProps extends PropsWithChildren {
  /** Does not scroll, so it can also hold a result that must stay visible above the keyboard. */
  header: ReactNode;
  footer?: ReactNode;
  scrollRef?: Ref<ScreenScrollView>;
  onScroll?: (offsetY: number) => void;
}

/** A scrolling screen whose footer and focused field stay above the keyboard. */
export function Screen({ header, footer, scrollRef, onScroll, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <ScreenFrame header={header}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        onScroll={onScroll && (({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y))}
        scrollEventThrottle={16}
        tabIndex={0}
        contentContainerStyle={{
          gap: spacing.betweenCards,
          paddingHorizontal: spacing.screenMargin,
          paddingTop: spacing.xs,
          paddingBottom: spacing.xl + (footer ? 0 : insets.bottom),
        }}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {(Boolean(footer) || isKeyboardVisible) && <Footer>{footer}</Footer>}
      </KeyboardStickyView>
    </ScreenFrame>
  );
}
