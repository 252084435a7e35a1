import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/tokens';

import { FLOATING_BUTTON_SIZE } from '../IconButton';
import { ScreenFrame } from './ScreenFrame';

/** About one card. Each keystroke of a search re-renders every row within this distance. */
const DRAW_DISTANCE = 130;

interface ListScreenProps<Item> extends FlashListProps<Item> {
  header: ReactNode;
  floatingButton?: ReactNode;
  /** The list returns to its top when this changes, for example with the search text. */
  scrollResetKey?: string;
}

function ItemSeparator(): ReactNode {
  return <View style={{ height: spacing.betweenCards }} />;
}

/** A screen whose content is one virtualized list. */
export function ListScreen<Item>({
  header,
  floatingButton,
  scrollResetKey,
  onEndReached,
  ...props
}: ListScreenProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<Item>>(null);
  const isFocused = useIsFocused();
  // The tabs also mount under a screen that a link opens, where their lists need not render yet.
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <ScreenFrame header={header}>
      {hasBeenFocused && (
        <FlashList
          ref={listRef}
          drawDistance={DRAW_DISTANCE}
          ItemSeparatorComponent={ItemSeparator}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          // An item that moves to the top of the list must be visible there.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{
            paddingHorizontal: spacing.screenMargin,
            paddingTop: spacing.xs,
            paddingBottom: spacing.xl + (floatingButton ? FLOATING_BUTTON_SIZE : insets.bottom),
          }}
          onEndReached={isFocused ? onEndReached : undefined}
          {...props}
        />
      )}
      {floatingButton}
    </ScreenFrame>
  );
}
