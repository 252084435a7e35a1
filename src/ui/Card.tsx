import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { getBoxShadow, type Tone } from '@/theme/theme';
import { createThemedStyles, OnToneThemeProvider, useTheme } from '@/theme/ThemeProvider';
import { borderWidth, radius, shadowOffset, spacing } from '@/theme/tokens';

import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  /** Makes the whole card one button, so it must contain no other control. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, style, children }: CardProps): ReactNode {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={[styles.card, styles.pressable, style]}>
      {children}
    </Touchable>
  );
}

/** A screen's one filled card. Text and controls inside it take colours that suit the fill. */
export function HighlightCard({
  tone,
  onPress,
  style,
  children,
}: CardProps & { tone: Tone }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Card onPress={onPress} style={[styles.highlight, { backgroundColor: colors[tone] }, style]}>
      <OnToneThemeProvider tone={tone}>{children}</OnToneThemeProvider>
    </Card>
  );
}

/** A card with a divider between its children. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.list}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

export function Divider({ isStrong }: { isStrong?: boolean }): ReactNode {
  const styles = useStyles();
  return <View style={isStrong ? styles.strongDivider : styles.divider} />;
}

const useStyles = createThemedStyles((theme) => ({
  card: {
    gap: spacing.md,
    padding: spacing.insideCard,
    backgroundColor: theme.colors.surface,
    borderColor: theme.colors.outline,
    borderWidth: borderWidth.outline,
    borderRadius: radius.card,
  },
  pressable: {
    padding: spacing.md,
    boxShadow: getBoxShadow(theme, shadowOffset.card, `${theme.colors.outline}24`),
  },
  highlight: {
    padding: 18,
    borderRadius: radius.highlightCard,
    boxShadow: getBoxShadow(theme, shadowOffset.highlightCard),
  },
  list: { gap: 0, paddingVertical: spacing.xs },
  divider: { height: borderWidth.thin, backgroundColor: theme.colors.divider },
  strongDivider: { height: borderWidth.outline, backgroundColor: theme.colors.text },
}));
