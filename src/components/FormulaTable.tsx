import type { ReactNode } from 'react';

import type { Formatter } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { describeFormulaBasis } from '@/i18n/recipeText';
import {
  calculateBakersPct,
  calculateFormula,
  getFlourAndWater,
  groupIngredients,
} from '@/lib/formula';
import { sumBy } from '@/lib/math';
import { hasOwnHydration, type Ingredient, type RecipeContent } from '@/lib/recipe';
import { roundGrams } from '@/lib/scaling';
import { ListCard } from '@/ui/Card';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';

import { WeightRow } from './WeightRow';

function describeContents({ formatWeight }: Formatter, ingredient: Ingredient): string | undefined {
  if (!hasOwnHydration(ingredient.role)) return undefined;
  const { flourGrams, waterGrams } = getFlourAndWater(ingredient);
  return t('recipes.formula.contents', {
    flour: formatWeight(roundGrams(flourGrams)),
    water: formatWeight(roundGrams(waterGrams)),
  });
}

interface IngredientGroupProps {
  title?: string;
  ingredients: Ingredient[];
  totalFlourGrams: number;
  hasSubtotal?: boolean;
}

function IngredientGroup({
  title,
  ingredients,
  totalFlourGrams,
  hasSubtotal,
}: IngredientGroupProps): ReactNode {
  const formatter = useFormatter();
  if (ingredients.length === 0) return null;
  const subtotalGrams = sumBy(ingredients, (row) => row.grams);

  return (
    <Column gap="sm">
      {title !== undefined && (
        <Text role="heading" variant="label" color="textSecondary">
          {title}
        </Text>
      )}
      <ListCard>
        {ingredients.map((row) => (
          <WeightRow
            key={row.id}
            name={row.name}
            description={describeContents(formatter, row)}
            grams={row.grams}
            bakersPct={calculateBakersPct(row.grams, totalFlourGrams)}
          />
        ))}
        {hasSubtotal && (
          <WeightRow
            name={t('recipes.formula.subtotal')}
            color="timerStrong"
            grams={subtotalGrams}
            bakersPct={calculateBakersPct(subtotalGrams, totalFlourGrams)}
          />
        )}
      </ListCard>
    </Column>
  );
}

/** A recipe's ingredients with baker's percentages, grouped by where they go. */
export function FormulaTable({
  recipe,
}: {
  recipe: Pick<RecipeContent, 'ingredients' | 'stages'>;
}): ReactNode {
  const formatter = useFormatter();
  const formula = calculateFormula(recipe.ingredients, recipe.stages);
  const { preferments, finalMix, excluded } = groupIngredients(recipe);
  const { totalFlourGrams } = formula;

  return (
    <Column gap="betweenCards">
      {preferments.map(({ stage, ingredients }) => (
        <IngredientGroup
          key={stage.id}
          title={stage.title}
          ingredients={ingredients}
          totalFlourGrams={totalFlourGrams}
          hasSubtotal
        />
      ))}
      <IngredientGroup
        title={preferments.length > 0 ? t('recipes.formula.finalMix') : undefined}
        ingredients={finalMix}
        totalFlourGrams={totalFlourGrams}
      />
      <IngredientGroup
        title={t('recipes.formula.excluded')}
        ingredients={excluded}
        totalFlourGrams={totalFlourGrams}
      />
      <Column gap="xs">
        {describeFormulaBasis(formatter, formula).map((line) => (
          <Text key={line} variant="caption" color="textSecondary">
            {line}
          </Text>
        ))}
      </Column>
    </Column>
  );
}
