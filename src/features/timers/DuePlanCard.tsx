import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { startPlannedBake } from '@/commands/plans';
import { getRecipeIllustration } from '@/components/recipeAppearance';
import { useDueText } from '@/components/timer/useDueText';
import { useOpenNewBake } from '@/components/timer/useOpenNewBake';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { appendScaleFactor } from '@/i18n/planText';
import type { PlanEntry } from '@/lib/planner/plan';
import { useRunCommand } from '@/state/useRunCommand';
import { Button } from '@/ui/Button';
import { Card, HighlightCard } from '@/ui/Card';
import { IllustrationTile } from '@/ui/Illustration';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

interface DuePlanCardProps extends PlanEntry {
  /** False when a due timer is the screen's highlighted card. */
  isHighlighted: boolean;
}

/** A plan whose start has come. */
export function DuePlanCard({ plan, recipe, isHighlighted }: DuePlanCardProps): ReactNode {
  const formatter = useFormatter();
  const runCommand = useRunCommand();
  const openNewBake = useOpenNewBake();
  const isCompact = useIsCompactLayout();
  const dueText = useDueText(plan.startAt);

  async function handleStart(): Promise<void> {
    const { value: entry } = await runCommand(startPlannedBake, plan.id);
    if (entry) openNewBake(entry);
  }

  const content = (
    <>
      <Row>
        <Column flex={1} gap="xs">
          <Text variant="label" color={isHighlighted ? 'text' : 'primaryStrong'}>
            {dueText}
          </Text>
          <Text variant="title">{t('planner.upcoming.due')}</Text>
          <Text variant="bodyBold">
            {appendScaleFactor(formatter, recipe.name, plan.scaleFactor)}
          </Text>
        </Column>
        {!isCompact && <IllustrationTile {...getRecipeIllustration(recipe)} size={76} />}
      </Row>
      <Row gap="md" align="stretch">
        <Button
          label={t('planner.upcoming.view')}
          onPress={() => router.push(`/plans/${plan.id}`)}
        />
        <Button
          variant="inverse"
          flex={1}
          isGuardedOnMount
          label={t('planner.startNow')}
          onPress={handleStart}
        />
      </Row>
    </>
  );
  return isHighlighted ? (
    <HighlightCard tone="primary">{content}</HighlightCard>
  ) : (
    <Card>{content}</Card>
  );
}
