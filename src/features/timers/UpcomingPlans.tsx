import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getRecipeIllustration } from '@/components/recipeAppearance';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { appendScaleFactor, describePlanTime } from '@/i18n/planText';
import { getPlanSchedule, getPlanWarning, type PlanEntry } from '@/lib/planner/plan';
import type { QuietHours } from '@/lib/planner/quietHours';
import { getReadyAt } from '@/lib/planner/schedule';
import { useCurrentMinute } from '@/state/clock';
import type { PlanList } from '@/state/plans';
import { spacing } from '@/theme/tokens';
import { Badge } from '@/ui/Badge';
import { Icon } from '@/ui/Icon';
import { IllustrationTile } from '@/ui/Illustration';
import { Column, Row } from '@/ui/Layout';
import { PagedListCard } from '@/ui/PagedListCard';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

function PlanRow({ entry, quietHours }: { entry: PlanEntry; quietHours: QuietHours }): ReactNode {
  const formatter = useFormatter();
  const now = useCurrentMinute();
  const isCompact = useIsCompactLayout();
  const { plan, recipe } = entry;
  const warning = getPlanWarning(entry, quietHours);

  return (
    <Touchable
      onPress={() => router.push(`/plans/${plan.id}`)}
      style={{ paddingVertical: spacing.md }}
    >
      <Row gap="md">
        {!isCompact && <IllustrationTile {...getRecipeIllustration(recipe)} size={52} />}
        <Column flex={1} gap="xs">
          <Column>
            <Text variant="bodyBold">
              {appendScaleFactor(formatter, recipe.name, plan.scaleFactor)}
            </Text>
            <Text variant="captionBold" color="timerStrong">
              {describePlanTime(formatter, 'start', plan.startAt, now)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {describePlanTime(formatter, 'ready', getReadyAt(getPlanSchedule(entry)), now)}
            </Text>
          </Column>
          {plan.startAt <= now && (
            <Badge tone="primary" icon="notifications" label={t('planner.upcoming.due')} />
          )}
          {warning && (
            <Badge tone="danger" icon="alert-circle" label={t(`planner.warnings.${warning}`)} />
          )}
        </Column>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
    </Touchable>
  );
}

export function UpcomingPlans({ entries, quietHours }: PlanList): ReactNode {
  if (entries.length === 0) return null;
  return (
    <Section title={t('planner.upcoming.title')}>
      <PagedListCard
        items={entries}
        renderItem={(entry) => (
          <PlanRow key={entry.plan.id} entry={entry} quietHours={quietHours} />
        )}
      />
    </Section>
  );
}
