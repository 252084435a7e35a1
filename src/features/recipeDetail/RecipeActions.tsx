import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { startBake } from '@/commands/bakes';
import { useOpenNewBake } from '@/components/timer/useOpenNewBake';
import { t } from '@/i18n/i18n';
import { useRunCommand } from '@/state/useRunCommand';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Layout';

export function RecipeActions({
  recipeId,
  scaleFactor,
}: {
  recipeId: string;
  scaleFactor: number;
}): ReactNode {
  const runCommand = useRunCommand();
  const openNewBake = useOpenNewBake();

  async function handleStartBake(): Promise<void> {
    const { value: entry } = await runCommand(startBake, recipeId, scaleFactor);
    if (!entry) return;
    // The scale applied to this bake only.
    router.setParams({ scale: '1' });
    openNewBake(entry);
  }

  return (
    <Row gap="md" align="stretch">
      <Button
        label={t('recipes.actions.scale')}
        onPress={() => router.push({ pathname: '/scale', params: { recipeId } })}
      />
      <Button
        variant="primary"
        flex={1}
        icon="play"
        label={t('recipes.actions.startBake')}
        onPress={handleStartBake}
      />
    </Row>
  );
}
