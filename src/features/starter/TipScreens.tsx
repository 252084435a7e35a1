import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import {
  SAFETY_WARNING,
  type Tip,
  TIP_TOPICS,
  TIPS,
  TROUBLESHOOTING_TIPS,
} from '@/lib/starter/tips';
import { spacing } from '@/theme/tokens';
import { Badge } from '@/ui/Badge';
import { Callout } from '@/ui/Callout';
import { ListCard } from '@/ui/Card';
import { ChipGroup } from '@/ui/ChipGroup';
import { Column } from '@/ui/Layout';
import { StackHeader } from '@/ui/screen/Header';
import { Screen } from '@/ui/screen/Screen';
import { Text } from '@/ui/Text';

const TOPIC_OPTIONS = TIP_TOPICS.map((value) => ({
  value,
  label: t(`starter.tips.topics.${value}`),
}));

function TipList({ tips, isDaily }: { tips: readonly Tip[]; isDaily?: boolean }): ReactNode {
  const { formatTemperatureTokens } = useFormatter();
  return (
    <ListCard>
      {tips.map(({ title, text }, index) => (
        <Column key={title} gap="xs" style={{ paddingVertical: spacing.betweenCards }}>
          {isDaily && (
            <Badge
              tone="accent"
              label={t('starter.health.badges.establishing', { dayNumber: index + 1 })}
            />
          )}
          <Text role="heading" variant="titleSmall">
            {title}
          </Text>
          <Text color="textSecondary">{formatTemperatureTokens(text)}</Text>
        </Column>
      ))}
    </ListCard>
  );
}

function SafetyWarning(): ReactNode {
  return (
    <Callout
      tone="danger"
      icon="warning-outline"
      title={SAFETY_WARNING.title}
      message={SAFETY_WARNING.text}
    />
  );
}

export function TipsScreen(): ReactNode {
  const params = useLocalSearchParams<{ topic?: string }>();
  const topic = TIP_TOPICS.find((name) => name === params.topic) ?? 'establishing';
  return (
    <Screen header={<StackHeader title={t('starter.tips.title')} />}>
      <ChipGroup
        label={t('starter.tips.topic')}
        layout="scroll"
        options={TOPIC_OPTIONS}
        value={topic}
        onChange={(newTopic) => router.setParams({ topic: newTopic })}
      />
      <TipList tips={TIPS[topic]} isDaily={topic === 'establishing'} />
      <SafetyWarning />
    </Screen>
  );
}

export function TroubleshootingScreen(): ReactNode {
  return (
    <Screen
      header={
        <StackHeader overline={t('starter.tips.title')} title={t('starter.tips.troubleshooting')} />
      }
    >
      <SafetyWarning />
      <TipList tips={TROUBLESHOOTING_TIPS} />
    </Screen>
  );
}
