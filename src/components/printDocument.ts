// The page and the table that every PDF shares.
import { t } from '@/i18n/i18n';
import { type Html, html } from '@/lib/html';

import { PRINT_STYLES } from './printStyles';

interface PrintRow {
  name: string;
  description?: string;
  /** One for each number column. The last is printed large. */
  values: string[];
}

interface PrintTable {
  title: string;
  valueLabels: string[];
  rows: PrintRow[];
  totalValues?: string[];
}

interface PrintStat {
  label: string;
  value: string;
}

interface PrintDocument {
  title: string;
  subtitle: string;
  /** A `false` entry is omitted. */
  stats: (PrintStat | false)[];
  body: Html;
}

function renderValues(values: string[]): Html[] {
  return values.map((value) => html`<td class="number">${value}</td>`);
}

function renderRow({ name, description, values }: PrintRow): Html {
  return html`<tr>
    <td class="checkbox"></td>
    <td>${name}${description && html`<div class="caption multiline">${description}</div>`}</td>
    ${renderValues(values)}
  </tr>`;
}

/** Each row has a box to tick. A table without rows renders nothing. */
export function renderPrintTable({ title, valueLabels, rows, totalValues }: PrintTable): Html {
  if (rows.length === 0) return html``;
  const totalRow =
    totalValues &&
    html`<tr class="total">
      <td colspan="2">${t('production.builds.total')}</td>
      ${renderValues(totalValues)}
    </tr>`;

  return html`<table>
    <thead>
      <tr>
        <th colspan="2">${title}</th>
        ${valueLabels.map((label) => html`<th class="number">${label}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)} ${totalRow}
    </tbody>
  </table>`;
}

function renderStat({ label, value }: PrintStat): Html {
  return html`<div>
    <dt class="secondary">${label}</dt>
    <dd>${value}</dd>
  </div>`;
}

export function renderPrintDocument({ title, subtitle, stats, body }: PrintDocument): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${PRINT_STYLES}
      </head>
      <body>
        <header>
          <h1>${title}</h1>
          <p class="secondary">${subtitle}</p>
          <div class="summary">
            <dl>${stats.filter((stat) => stat !== false).map(renderStat)}</dl>
            <span class="caption trailing">${t('common.printCredit')}</span>
          </div>
        </header>
        ${body}
      </body>
    </html>`.markup;
}
