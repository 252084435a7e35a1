import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { ON_TONE_COLORS, type Tone } from '@/theme/theme';
import { createThemedStyles, useTheme } from '@/theme/ThemeProvider';
import { borderWidth, motion, radius, spacing } from '@/theme/tokens';
import { getFontStyle } from '@/theme/typography';
import { Icon, type IconName } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

/** Hidden when `count` is 0. */
export interface TabBadge {
  count: number;
  tone: Tone;
  /** Read by screen readers after the tab's label. */
  description: string;
}

interface TabButtonProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  badge?: TabBadge;
  onPress: () => void;
}

export function TabButton({ label, icon, isSelected, badge, onPress }: TabButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withSpring(isSelected ? 1 : 0.6, motion.spring) }],
  }));
  const hasBadge = badge !== undefined && badge.count > 0;

  return (
    <Touchable
      role="tab"
      aria-label={hasBadge ? `${label}, ${badge.description}` : label}
      aria-selected={isSelected}
      isRepeatable
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.iconFrame}>
        <Animated.View
          style={[styles.indicator, isSelected && styles.selectedIndicator, indicatorStyle]}
        />
        <Icon name={icon} color={isSelected ? 'onFill' : 'tabBarText'} />
        {hasBadge && (
          <View style={[styles.badge, { backgroundColor: colors[badge.tone] }]}>
            <Text color={ON_TONE_COLORS[badge.tone]} allowFontScaling={false} style={styles.label}>
              {badge.count}
            </Text>
          </View>
        )}
      </View>
      <Text
        color={isSelected ? 'accent' : 'tabBarText'}
        allowFontScaling={false}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: spacing.sm },
  iconFrame: { width: 50, height: 32, alignItems: 'center', justifyContent: 'center' },
  indicator: { position: 'absolute', width: '100%', height: '100%', borderRadius: radius.pill },
  selectedIndicator: { backgroundColor: colors.accent },
  // Five labels fit a 320 pt screen only at their base size.
  label: getFontStyle('micro', 1),
  badge: {
    position: 'absolute',
    top: -6,
    right: -4,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 3,
    borderRadius: radius.pill,
    borderWidth: borderWidth.outline,
    borderColor: colors.tabBar,
  },
}));
