import type { Formatter } from '@/i18n/formatter';
import { createNumberInput } from '@/i18n/numberInput';
import { findCatalogEntry } from '@/lib/ingredientCatalog';

import type { IngredientValues } from './formValues';

type CatalogDefaults = Pick<IngredientValues, 'role' | 'hydration' | 'waterContent'>;

export function getCatalogDefaults(formatter: Formatter, name: string): CatalogDefaults {
  const entry = findCatalogEntry(name);
  return {
    role: entry?.role ?? 'other',
    hydration: createNumberInput(formatter, entry?.hydrationPct, 'percent'),
    waterContent: createNumberInput(formatter, entry?.waterContentPct, 'percent'),
  };
}

/** False once the baker has overridden a suggestion, after which renaming the row keeps their choice. */
export function hasCatalogDefaults(formatter: Formatter, row: IngredientValues): boolean {
  const defaults = getCatalogDefaults(formatter, row.name);
  return (
    row.role === defaults.role &&
    ['', defaults.hydration.text].includes(row.hydration.text) &&
    ['', defaults.waterContent.text].includes(row.waterContent.text)
  );
}
