import { router } from 'expo-router';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { getEntryRoute } from '@/components/timer/timerRoutes';
import { useConfirmCancel } from '@/components/timer/useConfirmCancel';
import { t } from '@/i18n/i18n';
import type { TimerEntry } from '@/lib/timerList';
import { createThemedStyles } from '@/theme/ThemeProvider';
import { radius, spacing } from '@/theme/tokens';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

const IsDraggingContext = createContext(false);

/** Returns the press handler of a swipeable card. Releasing a drag does not count as a press. */
export function useOpenEntry(entry: TimerEntry): () => void {
  const isDragging = use(IsDraggingContext);
  return () => {
    if (!isDragging) router.push(getEntryRoute(entry));
  };
}

/** Swiping left asks to cancel the entry. The entry's own screen has a button for the same. */
export function SwipeToCancel({
  entry,
  children,
}: PropsWithChildren<{ entry: TimerEntry }>): ReactNode {
  const styles = useStyles();
  const confirmCancel = useConfirmCancel();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isDragging, setIsDragging] = useState(false);

  function handleOpen(): void {
    swipeableRef.current?.close();
    confirmCancel(entry);
  }

  function renderAction(): ReactNode {
    return (
      <View aria-hidden style={styles.action}>
        <Icon name="close-circle-outline" size={26} color="onDanger" />
        <Text variant="captionBold" color="onDanger">
          {t('common.cancel')}
        </Text>
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setIsDragging(true)}
      onSwipeableOpen={handleOpen}
      onSwipeableClose={() => setIsDragging(false)}
      overshootRight={false}
      containerStyle={styles.container}
    >
      <IsDraggingContext value={isDragging}>{children}</IsDraggingContext>
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The cards' shadows extend beyond their bounds.
  container: { overflow: 'visible' },
  action: {
    width: 96,
    marginLeft: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.danger,
  },
}));
