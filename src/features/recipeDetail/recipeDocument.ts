import { renderPrintDocument } from '@/components/printDocument';
import { renderFormulaTables } from '@/components/printFormula';
import { formatApproximateDuration, formatDurationMin } from '@/i18n/durations';
import type { Formatter } from '@/i18n/formatter';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { describeFormulaBasis, describeStageReminders, formatScaleFactor } from '@/i18n/recipeText';
import { calculateFormula } from '@/lib/formula';
import { type Html, html } from '@/lib/html';
import { getTotalDurationMin, type RecipeContent, type Stage } from '@/lib/recipe';
import { scaleRecipe } from '@/lib/scaling';

function renderFormula(formatter: Formatter, recipe: RecipeContent): Html {
  const basisLines = describeFormulaBasis(
    formatter,
    calculateFormula(recipe.ingredients, recipe.stages),
  );
  return html`<h2>${t('recipes.sections.formula')}</h2>
    ${renderFormulaTables(formatter, recipe)}
    ${basisLines.map((line) => html`<p class="caption">${line}</p>`)}`;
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
  return html`<div class="unbroken">
    <h3>
      <span class="trailing">${durationMin > 0 && formatDurationMin(durationMin)}</span>
      ${String(index + 1)}. ${title}
    </h3>
    <p class="multiline">${instructions}</p>
    <p class="caption">${reminders}</p>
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
    body: html`<div class="${stages.length > 0 && 'columns'}">
      <section>
        ${renderFormula(formatter, scaledRecipe)} ${equipment && renderEquipment(equipment)}
      </section>
      <section>${stages.length > 0 && renderStages(formatter, scaledRecipe)}</section>
    </div>`,
  });
}
