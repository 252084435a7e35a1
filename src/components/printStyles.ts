// System fonts and no filled areas: printing omits backgrounds by default.
import { html } from '@/lib/html';
import { lightColors } from '@/theme/theme';

const { text, textSecondary, divider, accent, danger } = lightColors;

export const PRINT_STYLES = html`<style>
  @page {
    margin: 40pt;
  }
  body {
    margin: 0;
    color: ${text};
    font:
      10.5pt/1.35 system-ui,
      -apple-system,
      Roboto,
      sans-serif;
    overflow-wrap: anywhere;
  }
  header {
    padding-bottom: 10pt;
    border-bottom: 4pt solid ${accent};
  }
  h1,
  h2,
  h3 {
    display: flex;
    margin: 0;
    line-height: 1.2;
    break-after: avoid;
  }
  h1 {
    font-size: 26pt;
    letter-spacing: -0.02em;
  }
  h2 {
    margin-top: 18pt;
    font-size: 15pt;
  }
  h3 {
    margin-top: 9pt;
    font-size: 11pt;
  }
  p {
    margin: 3pt 0;
  }
  .summary {
    display: flex;
    align-items: flex-end;
  }
  dl {
    display: flex;
    flex-wrap: wrap;
    gap: 4pt 28pt;
    margin: 8pt 0 0;
  }
  dd {
    margin: 0;
    font-size: 18pt;
    font-weight: bold;
  }
  dt,
  th {
    font-size: 8pt;
    font-weight: bold;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }
  table {
    width: 100%;
    margin: 6pt 0;
    border-collapse: collapse;
  }
  tr,
  .unbroken {
    break-inside: avoid;
  }
  th,
  td {
    padding: 3pt 0;
    border-bottom: 0.75pt solid ${divider};
    text-align: left;
    vertical-align: baseline;
  }
  th {
    border-bottom: 1.5pt solid ${text};
  }
  .checkbox {
    width: 16pt;
  }
  .checkbox::before {
    content: '';
    display: inline-block;
    width: 8pt;
    height: 8pt;
    border: 0.75pt solid ${textSecondary};
    border-radius: 2pt;
    vertical-align: -1pt;
  }
  .number {
    width: 1%;
    padding-left: 12pt;
    text-align: right;
    white-space: pre;
    font-variant-numeric: tabular-nums;
  }
  td.number:last-child {
    min-width: 56pt;
    font-size: 12.5pt;
    font-weight: bold;
  }
  .total td {
    border-top: 1.5pt solid ${text};
    border-bottom: 0;
    font-weight: bold;
  }
  .columns {
    display: grid;
    grid-template-columns: 1fr 1fr;
    column-gap: 24pt;
    align-items: start;
  }
  .stage {
    display: grid;
    grid-template-columns: 120pt 1fr;
    column-gap: 14pt;
    padding: 3pt 0;
    border-bottom: 0.75pt solid ${divider};
    break-inside: avoid;
  }
  .trailing {
    margin-left: auto;
    padding-left: 16pt;
    white-space: nowrap;
  }
  .underlined {
    padding-bottom: 4pt;
    border-bottom: 2.5pt solid ${accent};
  }
  .secondary {
    color: ${textSecondary};
  }
  .caption {
    color: ${textSecondary};
    font-size: 9pt;
  }
  .multiline {
    white-space: pre-line;
  }
  .warning {
    margin-top: 12pt;
    padding: 4pt 10pt;
    border: 1.5pt solid ${danger};
    border-radius: 6pt;
  }
</style>`;
