// The page that every PDF shares. It uses system fonts and little ink.
import { t } from '@/i18n/i18n';
import { type Html, html } from '@/lib/html';
import { lightColors } from '@/theme/theme';

const { text, textSecondary, divider, accent } = lightColors;

const STYLES = html`<style>
  @page {
    margin: 40pt;
  }
  body {
    margin: 0;
    color: ${text};
    font:
      11pt/1.4 system-ui,
      -apple-system,
      Roboto,
      sans-serif;
    overflow-wrap: anywhere;
  }
  header {
    padding-bottom: 8pt;
    border-bottom: 4pt solid ${accent};
  }
  h1 {
    margin: 0;
    font-size: 24pt;
    line-height: 1.15;
  }
  h2 {
    margin: 18pt 0 6pt;
    font-size: 15pt;
    break-after: avoid;
  }
  h3 {
    margin: 10pt 0 2pt;
    font-size: 11pt;
    break-after: avoid;
  }
  p {
    margin: 3pt 0;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    break-inside: avoid;
  }
  th,
  td {
    padding: 4pt 0;
    border-bottom: 0.75pt solid ${divider};
    text-align: left;
  }
  th {
    border-bottom: 1.5pt solid ${text};
    font-size: 9pt;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }
  footer {
    margin-top: 20pt;
    font-size: 9pt;
  }
  .number {
    padding-left: 14pt;
    text-align: right;
    white-space: nowrap;
    font-variant-numeric: tabular-nums;
  }
  .secondary {
    color: ${textSecondary};
  }
  .multiline {
    white-space: pre-line;
  }
  .unbroken {
    break-inside: avoid;
  }
</style>`;

interface PrintDocument {
  title: string;
  subtitle: string;
  body: Html;
}

export function renderPrintDocument({ title, subtitle, body }: PrintDocument): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${STYLES}
      </head>
      <body>
        <header>
          <h1>${title}</h1>
          <p class="secondary">${subtitle}</p>
        </header>
        ${body}
        <footer class="secondary">${t('common.printFooter')}</footer>
      </body>
    </html>`.markup;
}
