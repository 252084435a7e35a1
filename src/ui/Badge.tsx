import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, ON_TONE_COLORS, STRONG_TONE_COLORS, type Tone } from '@/theme/theme';
import { useTheme } from '@/theme/ThemeProvider';
import { radius } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  /** Without a tone, the badge is the light pill used on a highlighted card. */
  tone?: Tone;
  isFilled?: boolean;
  icon?: IconName;
}

function getBadgeColors({ tone, isFilled }: BadgeProps): { fill: ColorName; text: ColorName } {
  if (!tone) return { fill: 'surface', text: 'onFill' };
  return isFilled
    ? { fill: tone, text: ON_TONE_COLORS[tone] }
    : { fill: `${tone}Muted`, text: STRONG_TONE_COLORS[tone] };
}

export function Badge(props: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { fill, text } = getBadgeColors(props);
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {props.icon && <Icon name={props.icon} size={14} color={text} />}
      <Text variant="captionBold" color={text} style={styles.label}>
        {props.label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.field,
  },
  label: { flexShrink: 1 },
});
