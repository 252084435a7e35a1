// Finds quantities with units. parse-ingredient reads them once the numbers are in English notation.
import { convertUnit, extractMeasurements, type UnitOfMeasure } from 'parse-ingredient';

import { MIN_PER_HOUR } from '../../time';

/** The library's time is quadratic in the length of its input, so callers pass no more than this. */
export const MAX_MEASURED_LENGTH = 400;
/** A caller appends this to a number without a unit, which the library would otherwise skip. */
export const UNITLESS_MARKER = '¤';

type Dimension =
  'mass' | 'volume' | 'time' | 'percent' | 'ignored' | 'packet' | 'unitless' | 'other';

export interface Measurement {
  dimension: Dimension;
  unitId: string;
  /** In grams, millilitres or minutes where the dimension has a unit. Equal unless it is a range. */
  min: number;
  max: number;
  startIndex: number;
  endIndex: number;
}

interface Unit {
  dimension: Dimension;
  factor: number;
}

/** The units and spellings that parse-ingredient lacks. */
const EXTRA_UNITS: Record<string, Unit & { spellings: string }> = {
  g: {
    dimension: 'mass',
    factor: 1,
    spellings: 'gr|grs|gm|gms|gramm|gramme|grammes|grammi|gramos',
  },
  kg: { dimension: 'mass', factor: 1000, spellings: 'k|kgs|kilo|kilos|kilogramm|chilo' },
  ml: {
    dimension: 'volume',
    factor: 1,
    spellings: 'cc|c.c|c.c.|millilitre|millilitres|mililitros',
  },
  cl: { dimension: 'volume', factor: 10, spellings: 'centilitres' },
  l: { dimension: 'volume', factor: 1000, spellings: 'lt|litre|litres|litro|litri|litros' },
  tsp: {
    dimension: 'volume',
    factor: 4.93,
    spellings:
      'tsps|TL|Teelöffel|càc|c. à c|c. à café|cuillère à café|cuillères à café|cucchiaino|cucchiaini|cdta|cucharadita|cucharaditas',
  },
  tbsp: {
    dimension: 'volume',
    factor: 14.79,
    spellings:
      'tbs|tbsps|EL|Esslöffel|càs|c. à s|c. à soupe|cuillère à soupe|cuillères à soupe|cucchiaio|cucchiai|cda|cucharada|cucharadas|cucharada sopera|cucharadas soperas',
  },
  pinch: { dimension: 'volume', factor: 0.3, spellings: 'pinches|Prise|pincée|pizzico|pizca' },
  // A US stick of butter is half a cup.
  stick: { dimension: 'volume', factor: 118.3, spellings: 'sticks' },
  packet: {
    dimension: 'packet',
    factor: 1,
    spellings:
      'packets|pack|package|packages|envelope|sachet|sachets|cube|block|Päckchen|Packung|Pck|Würfel|bustina|cubetto|sobre|sobres',
  },
  handful: {
    dimension: 'other',
    factor: 1,
    spellings: 'handfuls|glass|mug|Tasse|verre|bicchiere|vaso|taza',
  },
  [UNITLESS_MARKER]: { dimension: 'unitless', factor: 1, spellings: 'Stück' },
  // Neither a time of day nor an energy is an amount.
  kcal: { dimension: 'ignored', factor: 1, spellings: 'calories|am|pm|a.m.|p.m.|Uhr' },
  '%': { dimension: 'percent', factor: 1, spellings: 'percent' },
  min: {
    dimension: 'time',
    factor: 1,
    spellings: 'm|m.|mn|mins|minute|minutes|Minuten|minuti|minutos',
  },
  h: {
    dimension: 'time',
    factor: MIN_PER_HOUR,
    spellings: 'hr|hrs|hour|hours|Std|Stunde|Stunden|heure|heures|ora|ore|hora|horas',
  },
  day: {
    dimension: 'time',
    factor: 24 * MIN_PER_HOUR,
    spellings: 'days|Tag|Tage|jour|jours|giorno|giorni|día|días',
  },
};

const LIBRARY_OPTIONS = {
  round: false as const,
  additionalUOMs: Object.fromEntries(
    Object.entries(EXTRA_UNITS).map(([id, { spellings }]): [string, UnitOfMeasure] => [
      id,
      { short: id, plural: id, alternates: spellings.split('|') },
    ]),
  ),
};

const METRIC_UNIT_IDS = [
  'g',
  'gram',
  'kg',
  'kilogram',
  'ml',
  'milliliter',
  'cl',
  'deciliter',
  'l',
  'liter',
];

export function isMetric({ unitId }: Measurement): boolean {
  return METRIC_UNIT_IDS.includes(unitId);
}

function getUnit(unitId: string): Unit {
  const grams = convertUnit(1, unitId, 'gram');
  if (grams !== null) return { dimension: 'mass', factor: grams };
  const millilitres = convertUnit(1, unitId, 'milliliter');
  if (millilitres !== null) return { dimension: 'volume', factor: millilitres };
  return { dimension: convertUnit(1, unitId, 'inch') === null ? 'other' : 'ignored', factor: 1 };
}

/** `text` must come from `normalizeNumbers`. The indexes refer to it. */
export function findMeasurements(text: string): Measurement[] {
  return extractMeasurements(text, LIBRARY_OPTIONS).map(
    ({ quantity, quantity2, unitOfMeasureID, startIndex, endIndex }) => {
      const unitId = String(unitOfMeasureID);
      const { dimension, factor } = EXTRA_UNITS[unitId] ?? getUnit(unitId);
      const min = Number(quantity) * factor;
      const max = quantity2 === null ? min : quantity2 * factor;
      return { dimension, unitId, min, max, startIndex, endIndex };
    },
  );
}
