import { renderPrintDocument, renderPrintTable } from '@/components/printDocument';
import { formatApproximateDuration, formatDurationMin } from '@/i18n/durations';
import type { Formatter } from '@/i18n/formatter';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { describeFormulaBasis, describeStageReminders, formatScaleFactor } from '@/i18n/recipeText';
import { calculateBakersPct, calculateFormula, groupIngredients } from '@/lib/formula';
import { type Html, html } from '@/lib/html';
import { listFinalMixWeights } from '@/lib/production/finalMix';
import { getTotalDurationMin, type Ingredient, type RecipeContent, type Stage } from '@/lib/recipe';
import { scaleRecipe } from '@/lib/scaling';

function renderFormula(formatter: Formatter, recipe: RecipeContent): Html {
  const formula = calculateFormula(recipe.ingredients, recipe.stages);
  const { preferments, excluded } = groupIngredients(recipe);
  const finalMixTitle = t(preferments.length > 0 ? 'recipes.formula.finalMix' : 'recipes.dough');

  function formatBakersPct(grams: number): string {
    const bakersPct = calculateBakersPct(grams, formula.totalFlourGrams);
    return bakersPct === undefined ? '' : formatter.formatPercent(bakersPct);
  }

  function renderGroup(title: string, rows: Pick<Ingredient, 'name' | 'grams'>[]): Html {
    return renderPrintTable({
      title,
      valueLabels: [formatter.getUnitLabel('percent'), t('production.print.weight')],
      rows: rows.map(({ name, grams }) => ({
        name,
        values: [formatBakersPct(grams), formatter.formatWeight(grams)],
      })),
    });
  }

  return html`<h2>${t('recipes.sections.formula')}</h2>
    ${preferments.map(({ stage, ingredients }) => renderGroup(stage.title, ingredients))}
    ${renderGroup(finalMixTitle, listFinalMixWeights(recipe))}
    ${renderGroup(t('recipes.formula.excluded'), excluded)}
    ${describeFormulaBasis(formatter, formula).map((line) => html`<p class="caption">${line}</p>`)}`;
}

function renderEquipment(equipment: string): Html {
  return html`<h2>${t('recipes.stages.equipment')}</h2>
    <p class="multiline">${equipment}</p>`;
}

function renderStage(formatter: Formatter, stage: Stage, index: number): Html {
  const { title, durationMin, preheatLeadMin } = stage;
  const instructions = formatter.formatTemperatureTokens(stage.instructions);
  const reminders = joinDetails(
    describeStageReminders(stage),
    preheatLeadMin !== undefined &&
      t('recipes.stages.preheat', { lead: formatDurationMin(preheatLeadMin) }),
  );
  return html`<div class="stage">
    <p>
      <b>${String(index + 1)}. ${title}</b
      ><br />${durationMin > 0 && formatDurationMin(durationMin)}
    </p>
    <div>
      <p class="multiline">${instructions}</p>
      <p class="caption">${reminders}</p>
    </div>
  </div>`;
}

function renderStages(formatter: Formatter, { stages, doughTempC }: RecipeContent): Html {
  const doughTempText =
    doughTempC !== undefined &&
    t('recipes.stages.doughTemp', { temp: formatter.formatTemperature(doughTempC) });
  return html`<h2>${t('recipes.sections.stages')}</h2>
    <p class="caption">${doughTempText}</p>
    ${stages.map((stage, index) => renderStage(formatter, stage, index))}`;
}

/** Returns the HTML of a recipe's PDF. `recipe` is unscaled. */
export function renderRecipeDocument(
  formatter: Formatter,
  recipe: RecipeContent,
  scaleFactor: number,
): string {
  const scaledRecipe = scaleRecipe(recipe, scaleFactor);
  const { name, category, yieldNote, equipment, ingredients, stages } = scaledRecipe;
  const { hydrationPct = 0, totalGrams } = calculateFormula(ingredients);
  const durationMin = getTotalDurationMin(stages);

  return renderPrintDocument({
    title: name,
    subtitle: joinDetails(
      t(`recipes.categories.${category}`),
      yieldNote,
      scaleFactor !== 1 &&
        t('production.print.scaled', { factor: formatScaleFactor(formatter, scaleFactor) }),
    ),
    stats: [
      hydrationPct > 0 && {
        label: t('recipes.hydration'),
        value: formatter.formatPercent(hydrationPct),
      },
      { label: t('recipes.dough'), value: formatter.formatWeight(totalGrams) },
      durationMin > 0 && {
        label: t('recipes.totalTime'),
        value: formatApproximateDuration(durationMin),
      },
    ],
    body: html`${renderFormula(formatter, scaledRecipe)} ${equipment && renderEquipment(equipment)}
    ${stages.length > 0 && renderStages(formatter, scaledRecipe)}`,
  });
}
