import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { createRecipe } from '@/commands/recipes';
import { FormulaTable } from '@/components/FormulaTable';
import { RecipeHeroCard } from '@/components/RecipeHeroCard';
import { StageList } from '@/components/StageList';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { findGuidedRecipe, type GuidedRecipe } from '@/lib/learn/guidedRecipes';
import { findPack } from '@/lib/learn/packs';
import { useRecipeSearch } from '@/state/recipes';
import { useRunCommand } from '@/state/useRunCommand';
import { Button } from '@/ui/Button';
import { Callout } from '@/ui/Callout';
import { useOverlay } from '@/ui/overlay/useOverlay';
import { StackHeader } from '@/ui/screen/Header';
import { Screen } from '@/ui/screen/Screen';
import { NotFoundScreen } from '@/ui/screen/StatusScreens';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { PackGuard } from './PackGuard';

const NAME_SEARCH_LIMIT = 50;

/** Links to the baker's recipe of the same name, if there is one. */
function ExistingCopyCallout({ name }: { name: string }): ReactNode {
  const { data } = useRecipeSearch({ query: name }, NAME_SEARCH_LIMIT);
  const copy = data?.summaries.find((summary) => summary.name === name);
  if (!copy) return null;
  return (
    <Callout
      tone="timer"
      icon="checkmark-circle-outline"
      title={t('learn.recipe.alreadyAdded')}
      action={{
        label: t('learn.recipe.openCopy'),
        onPress: () => router.push(`/recipes/${copy.id}`),
      }}
    />
  );
}

function RecipePreview({ recipe }: { recipe: GuidedRecipe }): ReactNode {
  const runCommand = useRunCommand();
  const { showToast } = useOverlay();
  const overline = joinDetails(
    t(`learn.recipe.difficulties.${recipe.difficulty}`),
    findPack(recipe.sourcePackId)?.title ?? t('learn.free'),
  );

  async function handleAdd(): Promise<void> {
    const { value: recipeId } = await runCommand(createRecipe, recipe);
    if (recipeId === undefined) return;
    router.replace(`/recipes/${recipeId}`);
    showToast({ icon: 'checkmark-circle', message: t('learn.recipe.added') });
  }

  return (
    <Screen
      header={<StackHeader overline={overline} title={t('learn.recipe.title')} />}
      footer={
        <Button variant="primary" icon="add" label={t('learn.recipe.add')} onPress={handleAdd} />
      }
    >
      <RecipeHeroCard recipe={recipe} />
      <Text>{recipe.summary}</Text>
      <ExistingCopyCallout name={recipe.name} />
      <Section title={t('recipes.sections.formula')}>
        <FormulaTable recipe={recipe} />
      </Section>
      <Section title={t('recipes.sections.stages')}>
        <StageList recipe={recipe} />
      </Section>
    </Screen>
  );
}

export function GuidedRecipeScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const recipe = findGuidedRecipe(id);
  if (!recipe) return <NotFoundScreen />;
  return (
    <PackGuard packId={recipe.sourcePackId}>
      <RecipePreview recipe={recipe} />
    </PackGuard>
  );
}
