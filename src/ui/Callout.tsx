import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { STRONG_TONE_COLORS, type Tone } from '@/theme/theme';
import { useTheme } from '@/theme/ThemeProvider';
import { radius, spacing } from '@/theme/tokens';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface CalloutProps {
  tone: Tone;
  icon?: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

/** A tip, warning or error on a tinted background. */
export function Callout({ tone, icon, title, message, action }: CalloutProps): ReactNode {
  const { colors } = useTheme();
  const isError = tone === 'danger';
  return (
    <Row
      gap="md"
      align="flex-start"
      role={isError ? 'alert' : undefined}
      style={[styles.callout, { backgroundColor: colors[`${tone}Muted`] }]}
    >
      <Icon
        name={icon ?? (isError ? 'alert-circle-outline' : 'bulb-outline')}
        color={STRONG_TONE_COLORS[tone]}
      />
      <Column flex={1} gap="sm">
        <Column>
          <Text variant="bodyBold">{title}</Text>
          {message !== undefined && (
            <Text variant="caption" color="textSecondary">
              {message}
            </Text>
          )}
        </Column>
        {action && <Button size="minimum" {...action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  callout: {
    paddingHorizontal: spacing.betweenCards,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
  },
});
