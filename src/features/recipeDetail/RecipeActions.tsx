import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { startBake } from '@/commands/bakes';
import { useOpenNewBake } from '@/components/timer/useOpenNewBake';
import { t } from '@/i18n/i18n';
import { useRunCommand } from '@/state/useRunCommand';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Layout';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

export function RecipeActions({
  recipeId,
  scaleFactor,
}: {
  recipeId: string;
  scaleFactor: number;
}): ReactNode {
  const runCommand = useRunCommand();
  const openNewBake = useOpenNewBake();
  const isCompact = useIsCompactLayout();

  async function handleStartBake(): Promise<void> {
    const { value: entry } = await runCommand(startBake, recipeId, scaleFactor);
    if (!entry) return;
    // The scale applied to this bake only.
    router.setParams({ scale: '1' });
    openNewBake(entry);
  }

  return (
    <Row gap={isCompact ? 'sm' : 'md'} isWrapping>
      <Button
        label={t('recipes.actions.scale')}
        onPress={() => router.push({ pathname: '/scale', params: { recipeId } })}
      />
      <Button
        label={t('planner.action')}
        onPress={() =>
          router.push({
            pathname: '/recipes/[id]/plan',
            params: { id: recipeId, scale: scaleFactor },
          })
        }
      />
      {/* Without a zero flex basis, this wraps to its own line when the system text is very large. */}
      <Column style={{ flexGrow: 1 }}>
        <Button
          variant="primary"
          icon={isCompact ? undefined : 'play'}
          label={t(isCompact ? 'timers.start' : 'recipes.actions.startBake')}
          aria-label={t('recipes.actions.startBake')}
          onPress={handleStartBake}
        />
      </Column>
    </Row>
  );
}
