import { renderPrintDocument, renderPrintTable } from '@/components/printDocument';
import type { Formatter } from '@/i18n/formatter';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { type Html, html } from '@/lib/html';
import { divideBatches } from '@/lib/production/division';
import type { Dough, InvalidDough, Production } from '@/lib/production/production';
import type { Pieces, ProductionSheet } from '@/lib/production/productionSheet';

import {
  describeBatches,
  describeCarry,
  describeDoughError,
  describeSheetSettings,
  formatDoughWeight,
  formatPieces,
  listProductionStats,
} from './productionText';
import {
  createBuildLists,
  createFinalMixList,
  createToppingsList,
  createTotalsList,
  type WeightList,
} from './weightLists';

/** A dough with more batches may be taller than a page, so it is allowed to break. */
const MAX_UNBROKEN_BATCH_COUNT = 8;

function renderWeightTable(
  { formatWeight }: Formatter,
  rows: WeightList['rows'],
  totalGrams?: number,
): Html {
  return renderPrintTable({
    title: t('recipes.scale.ingredient'),
    valueLabels: [t('production.print.weight')],
    rows: rows.map((row) => ({ ...row, values: [formatWeight(row.grams)] })),
    totalValues: totalGrams === undefined ? undefined : [formatWeight(totalGrams)],
  });
}

function renderWeightList(
  formatter: Formatter,
  { title, subtitle, rows, totalGrams }: WeightList,
): Html {
  if (rows.length === 0) return html``;
  return html`<div class="unbroken">
    <h3>${title}</h3>
    <p class="caption">${subtitle}</p>
    ${renderWeightTable(formatter, rows, totalGrams)}
  </div>`;
}

function joinPieces(formatter: Formatter, entries: Pieces[], separator: string): string {
  return entries.map((entry) => formatPieces(formatter, entry)).join(separator);
}

function renderWarning(formatter: Formatter, dough: InvalidDough): Html {
  const details = joinDetails(
    dough.name,
    joinPieces(formatter, dough.lines, ' + '),
    describeDoughError(formatter, dough).title,
  );
  return html`<p class="warning"><b>${t('production.print.omitted')}</b><br />${details}</p>`;
}

function renderOverview(formatter: Formatter, doughs: Dough[]): Html {
  const table = renderPrintTable({
    title: t('recipes.dough'),
    valueLabels: [t('production.summary.batches')],
    rows: doughs.map((dough) => ({
      name: dough.name,
      description: joinPieces(formatter, dough.lines, ' + '),
      values: [describeBatches(formatter, dough)],
    })),
  });
  return html`<h2>${t('production.views.orders')}</h2>
    ${table}`;
}

function renderBuilds(formatter: Formatter, doughs: Dough[]): Html {
  const lists = createBuildLists(formatter, doughs);
  if (lists.length === 0) return html``;
  return html`<h2>${t('production.views.builds')}</h2>
    <div class="columns">${lists.map((list) => renderWeightList(formatter, list))}</div>`;
}

function renderDivision(formatter: Formatter, { lines, batchCount }: Dough): Html {
  const table = renderPrintTable({
    title: t('production.summary.batches'),
    valueLabels: [t('recipes.scale.pieceCount')],
    rows: divideBatches(lines, batchCount).map((division, batchIndex) => ({
      name: t('production.batch.name', { position: batchIndex + 1 }),
      description: describeCarry(formatter, division, batchIndex + 1).join('\n'),
      values: [joinPieces(formatter, division.pieces, '\n')],
    })),
  });
  return html`<h3>${t('production.batch.divide')}</h3>
    <p class="caption">
      ${t('production.print.order', { pieces: joinPieces(formatter, lines, ' + ') })}
    </p>
    ${table}`;
}

function renderDough(formatter: Formatter, dough: Dough): Html {
  return html`<section class="${dough.batchCount <= MAX_UNBROKEN_BATCH_COUNT && 'unbroken'}">
    <h2 class="underlined">
      ${dough.name}<span class="trailing">${describeBatches(formatter, dough)}</span>
    </h2>
    <div class="columns">
      ${renderWeightList(formatter, createFinalMixList(formatter, dough))}
      <div>
        ${renderDivision(formatter, dough)}
        ${renderWeightList(formatter, createToppingsList(dough))}
      </div>
    </div>
  </section>`;
}

function renderTotals(formatter: Formatter, doughs: Dough[]): Html {
  const { title, subtitle, rows } = createTotalsList(doughs);
  const columnLength = Math.ceil(rows.length / 2);
  return html`<section class="unbroken">
    <h2>${title}</h2>
    <p class="caption">${subtitle}</p>
    <div class="columns">
      ${renderWeightTable(formatter, rows.slice(0, columnLength))}
      ${renderWeightTable(formatter, rows.slice(columnLength))}
    </div>
  </section>`;
}

/** Returns the HTML of a sheet's PDF: the day's overview, then one section for each dough. */
export function renderProductionDocument(
  formatter: Formatter,
  sheet: ProductionSheet,
  production: Production,
  now: number,
): string {
  const { orderGroups, doughs, totalGrams } = production;
  const invalidDoughs = orderGroups.filter((group) => group.error !== undefined);
  const date = formatter.formatDateTime(now, {
    weekday: 'long',
    month: 'long',
    day: 'numeric',
    year: 'numeric',
  });

  return renderPrintDocument({
    title: sheet.name,
    subtitle: joinDetails(
      t('production.sheet'),
      describeSheetSettings(formatter, sheet),
      t('production.print.printed', { date }),
    ),
    stats: [
      { label: t('recipes.scale.result'), value: formatDoughWeight(formatter, totalGrams) },
      ...listProductionStats(formatter, production),
    ],
    body: html`${invalidDoughs.map((dough) => renderWarning(formatter, dough))}
    ${doughs.length > 1 && renderOverview(formatter, doughs)} ${renderBuilds(formatter, doughs)}
    ${renderTotals(formatter, doughs)} ${doughs.map((dough) => renderDough(formatter, dough))}`,
  });
}
