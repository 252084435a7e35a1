import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { deleteQuickTimer, updateTimer } from '@/commands/timers';
import { getRecipeIllustration } from '@/components/recipeAppearance';
import { useAdvanceBake } from '@/components/timer/useAdvanceBake';
import { useDueText } from '@/components/timer/useDueText';
import { t } from '@/i18n/i18n';
import { describeTimerEvent, lowercaseFirstLetter } from '@/i18n/timerEventText';
import { type Bake, getNextStage } from '@/lib/bake';
import type { EntryEvent } from '@/lib/timerList';
import { useRunCommand } from '@/state/useRunCommand';
import { Button } from '@/ui/Button';
import { HighlightCard } from '@/ui/Card';
import { Illustration } from '@/ui/Illustration';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

import { useOpenEntry } from './SwipeToCancel';

function useMainAction({ entry: { bake }, timer, event }: EntryEvent): {
  label: string;
  onPress: () => void;
} {
  const runCommand = useRunCommand();
  const advanceBake = useAdvanceBake();

  async function handleAdvance(dueBake: Bake): Promise<void> {
    await advanceBake(dueBake, 'done');
    router.push(`/bakes/${dueBake.id}`);
  }

  if (event.kind !== 'due') {
    const type = event.kind === 'reminder' ? 'completeReminders' : 'completePreheat';
    return {
      label: t('timers.markDone'),
      onPress: () => runCommand(updateTimer, timer.id, { type }),
    };
  }
  if (!bake) {
    return { label: t('timers.done'), onPress: () => runCommand(deleteQuickTimer, timer.id) };
  }
  const nextStage = getNextStage(bake);
  return {
    label: nextStage
      ? t('timers.next', { stageTitle: lowercaseFirstLetter(nextStage.title) })
      : t('timers.finish'),
    onPress: () => handleAdvance(bake),
  };
}

/** The most overdue entry, with its actions at hand. */
export function DueCard({ entry, timer, event }: EntryEvent): ReactNode {
  const openEntry = useOpenEntry(entry);
  const runCommand = useRunCommand();
  const isCompact = useIsCompactLayout();
  const dueText = useDueText(event.triggerAt);
  const mainAction = useMainAction({ entry, timer, event });

  return (
    <HighlightCard tone="primary">
      <Touchable onPress={openEntry}>
        <Row>
          <Column flex={1} gap="xs">
            <Text variant="label">{dueText}</Text>
            <Text variant="title">{describeTimerEvent(timer, event)}</Text>
            <Text variant="bodyBold">{entry.name}</Text>
          </Column>
          {!isCompact && (
            <Illustration name={getRecipeIllustration(entry.bake?.recipe).name} size={84} />
          )}
        </Row>
      </Touchable>
      <Row gap="md" align="stretch">
        {event.kind === 'due' && (
          <Button
            isGuardedOnMount
            label={t('timers.extend')}
            onPress={() => runCommand(updateTimer, timer.id, { type: 'extend' })}
          />
        )}
        <Button variant="inverse" flex={1} isGuardedOnMount {...mainAction} />
      </Row>
    </HighlightCard>
  );
}
