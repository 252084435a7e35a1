import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { assessHealth, type StarterHealth } from '@/lib/starter/health';
import { getStarterStatus, type StarterOverview } from '@/lib/starter/status';
import { lightColors, type Tone } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Card, HighlightCard } from '@/ui/Card';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

import { FeedingDue } from '../FeedingDue';
import { StarterJar } from '../StarterJar';
import { describePhase, formatHeadline } from '../starterText';
import { useRepeatFeeding } from '../useRepeatFeeding';

const HEALTH_TONES = {
  establishing: 'accent',
  weak: 'primary',
  active: 'timer',
  strong: 'timer',
} satisfies Record<string, Tone>;

interface StarterCardProps {
  overview: StarterOverview;
  now: number;
}

function HealthBadge({ level, dayNumber }: StarterHealth): ReactNode {
  if (level === 'unmeasured') return null;
  return (
    <Badge tone={HEALTH_TONES[level]} label={t(`starter.health.badges.${level}`, { dayNumber })} />
  );
}

function FeedButton({
  overview: { starter, cycles },
  variant,
}: {
  overview: StarterOverview;
  variant: 'inverse' | 'secondary';
}): ReactNode {
  const repeatFeeding = useRepeatFeeding(starter.id);
  const action = cycles.length > 0 ? 'repeat' : 'log';

  function openFeedingSheet(): void {
    router.push({ pathname: '/starter-feeding', params: { starterId: starter.id } });
  }

  return (
    <Button
      variant={variant}
      size={variant === 'inverse' ? 'button' : 'minimum'}
      icon={action === 'repeat' ? 'repeat' : 'add'}
      isGuardedOnMount
      label={t(`starter.feeding.${action}`)}
      aria-label={t(`starter.feeding.${action}Label`, { name: starter.name })}
      onPress={action === 'repeat' ? repeatFeeding : openFeedingSheet}
    />
  );
}

/** The list's one highlighted card. */
export function OverdueStarterCard({ overview, now }: StarterCardProps): ReactNode {
  const isCompact = useIsCompactLayout();
  const status = getStarterStatus(overview, now);
  const { id, name } = overview.starter;

  return (
    <HighlightCard tone="accent">
      <Touchable onPress={() => router.push(`/starters/${id}`)}>
        <Row>
          <Column flex={1} gap="sm">
            <Text variant="label">{describePhase(status, now)}</Text>
            <Text variant="title" numberOfLines={2}>
              {name}
            </Text>
            <FeedingDue status={status} now={now} variant="bodyBold" />
          </Column>
          {!isCompact && <StarterJar risePct={status.latestRisePct} height={96} />}
        </Row>
      </Touchable>
      <FeedButton overview={overview} variant="inverse" />
    </HighlightCard>
  );
}

export function StarterSummaryCard({ overview, now }: StarterCardProps): ReactNode {
  const formatter = useFormatter();
  const isCompact = useIsCompactLayout();
  const status = getStarterStatus(overview, now);
  const { id, name, storageLocation } = overview.starter;

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => router.push(`/starters/${id}`)}>
        <Row gap="betweenCards">
          {!isCompact && (
            <View style={[styles.tile, storageLocation === 'fridge' && styles.fridgeTile]}>
              <StarterJar risePct={status.latestRisePct} height={76} />
            </View>
          )}
          <Column flex={1} gap="xs">
            <Row gap="xs" justify="space-between" isWrapping>
              <Text variant="titleSmall" numberOfLines={2}>
                {name}
              </Text>
              <HealthBadge {...assessHealth(overview, now)} />
            </Row>
            <Text variant="bodyBold">{formatHeadline(formatter, status, now)}</Text>
            <FeedingDue status={status} now={now} variant="caption" />
          </Column>
        </Row>
      </Touchable>
      <FeedButton overview={overview} variant="secondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  tile: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    backgroundColor: lightColors.accentMuted,
  },
  fridgeTile: { backgroundColor: lightColors.timerMuted },
});
