import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FormulaTable } from '@/components/FormulaTable';
import { QueryBoundary } from '@/components/QueryBoundary';
import { RecipeHeroCard } from '@/components/RecipeHeroCard';
import { StageList } from '@/components/StageList';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { formatScaleFactor } from '@/i18n/recipeText';
import { parseScaleFactor, scaleRecipe } from '@/lib/scaling';
import { type RecipeDetail, useRecipeDetail } from '@/state/recipes';
import { Callout } from '@/ui/Callout';
import { ChipGroup } from '@/ui/ChipGroup';
import { IconButton } from '@/ui/IconButton';
import { Column } from '@/ui/Layout';
import { StackHeader } from '@/ui/screen/Header';
import { Screen } from '@/ui/screen/Screen';
import { Section } from '@/ui/Section';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

import { ActiveBakes } from './ActiveBakes';
import { BakeHistory } from './BakeHistory';
import { NoteList } from './NoteList';
import { RecipeActions } from './RecipeActions';
import { RecipeMenuButton } from './RecipeMenuButton';
import { SECTION_NAMES, useSectionScroll } from './useSectionScroll';

function RecipeDetailContent({
  detail,
  scaleFactor,
}: {
  detail: RecipeDetail;
  scaleFactor: number;
}): ReactNode {
  const formatter = useFormatter();
  const isCompact = useIsCompactLayout();
  const { scrollRef, currentSection, scrollToSection, handleScroll, handleSectionLayout } =
    useSectionScroll();
  const { recipe, notes, history, activeBakes } = detail;
  const scaledRecipe = scaleRecipe(recipe, scaleFactor);
  // In a compact layout, the header's three buttons leave less width than one word needs.
  const hasHeaderTitle = currentSection !== 'formula' && !isCompact;

  return (
    <Screen
      scrollRef={scrollRef}
      onScroll={handleScroll}
      header={
        <StackHeader title={hasHeaderTitle ? recipe.name : undefined}>
          <IconButton
            icon="create-outline"
            label={t('recipes.actions.edit')}
            onPress={() => router.push(`/recipes/${recipe.id}/edit`)}
          />
          <RecipeMenuButton
            recipe={recipe}
            scaleFactor={scaleFactor}
            activeBakeCount={activeBakes.length}
          />
        </StackHeader>
      }
      footer={<RecipeActions recipeId={recipe.id} scaleFactor={scaleFactor} />}
    >
      <RecipeHeroCard recipe={scaledRecipe} />
      {scaleFactor !== 1 && (
        <Callout
          tone="primary"
          icon="resize-outline"
          title={t('recipes.scale.active', { factor: formatScaleFactor(formatter, scaleFactor) })}
          message={t('recipes.scale.activeHint')}
          action={{
            label: t('recipes.scale.reset'),
            onPress: () => router.setParams({ scale: '1' }),
          }}
        />
      )}
      <ActiveBakes bakes={activeBakes} />
      <ChipGroup
        label={t('recipes.sections.label')}
        layout="stretch"
        options={SECTION_NAMES.map((value) => ({ value, label: t(`recipes.sections.${value}`) }))}
        value={currentSection}
        onChange={scrollToSection}
      />
      <Column onLayout={(event) => handleSectionLayout('formula', event)}>
        <FormulaTable recipe={scaledRecipe} />
      </Column>
      <Section
        title={t('recipes.sections.stages')}
        onLayout={(event) => handleSectionLayout('stages', event)}
      >
        <StageList recipe={recipe} />
      </Section>
      <Section
        title={t('recipes.sections.notes')}
        onLayout={(event) => handleSectionLayout('notes', event)}
      >
        <NoteList recipeId={recipe.id} notes={notes} />
      </Section>
      <Section
        title={t('recipes.sections.bakes')}
        onLayout={(event) => handleSectionLayout('bakes', event)}
      >
        <BakeHistory bakes={history} />
      </Section>
    </Screen>
  );
}

/** The `scale` parameter shows the recipe at another size without changing it. */
export function RecipeDetailScreen(): ReactNode {
  const { id, scale } = useLocalSearchParams<{ id: string; scale?: string }>();
  const query = useRecipeDetail(id);
  return (
    <QueryBoundary query={query}>
      {(detail) => (
        <RecipeDetailContent
          key={id}
          detail={detail}
          scaleFactor={parseScaleFactor(detail.recipe.ingredients, scale)}
        />
      )}
    </QueryBoundary>
  );
}
