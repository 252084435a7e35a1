// Text that the production screens and the PDF share.
import type { Formatter } from '@/i18n/formatter';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { MAX_DOUGH_GRAMS } from '@/lib/limits';
import type { BatchDivision } from '@/lib/production/division';
import type { Dough, InvalidDough, Production } from '@/lib/production/production';
import { MAX_BATCH_COUNT, type Pieces, type SheetSettings } from '@/lib/production/productionSheet';
import { roundWeight } from '@/lib/roundWeight';

export function formatDoughWeight({ formatWeight, units }: Formatter, grams: number): string {
  return formatWeight(roundWeight(grams, units));
}

/** "24 × 900 g". */
export function formatPieces(formatter: Formatter, { pieceCount, pieceGrams }: Pieces): string {
  return t('recipes.scale.pieceYield', {
    pieces: formatter.formatNumber(pieceCount),
    weight: formatter.formatWeight(pieceGrams),
  });
}

/** "2% loss · 15,000 g mixer". */
export function describeSheetSettings(
  { formatPercent, formatWeight }: Formatter,
  { lossPct, mixerCapacityGrams }: SheetSettings,
): string {
  return joinDetails(
    t('production.summary.loss', { pct: formatPercent(lossPct) }),
    mixerCapacityGrams !== undefined &&
      t('production.summary.mixer', { weight: formatWeight(mixerCapacityGrams) }),
  );
}

export function listProductionStats(
  { formatNumber }: Formatter,
  { pieceCount, doughs, batchCount }: Production,
): { label: string; value: string }[] {
  return [
    {
      label: t('production.summary.pieceLabel', { count: pieceCount }),
      value: formatNumber(pieceCount),
    },
    {
      label: t('production.summary.doughLabel', { count: doughs.length }),
      value: formatNumber(doughs.length),
    },
    {
      label: t('production.summary.batchLabel', { count: batchCount }),
      value: formatNumber(batchCount),
    },
  ];
}

/** "2 batches of 12,852 g". */
export function describeBatches(formatter: Formatter, { batchCount, batchGrams }: Dough): string {
  return t('production.batch.summary', {
    count: batchCount,
    weight: formatDoughWeight(formatter, batchGrams),
  });
}

export function describeDoughError(
  { formatWeight }: Formatter,
  { error }: InvalidDough,
): { title: string; message: string } {
  const limits = { maxBatchCount: MAX_BATCH_COUNT, maxWeight: formatWeight(MAX_DOUGH_GRAMS) };
  return {
    title: t(`production.errors.${error}.title`, limits),
    message: t(`production.errors.${error}.message`, limits),
  };
}

/** Returns an instruction for each non-zero carry of the batch at the 1-based `position`. */
export function describeCarry(
  { formatWeight }: Formatter,
  { carryInGrams, carryOutGrams }: BatchDivision,
  position: number,
): string[] {
  return [
    carryInGrams > 0 &&
      t('production.batch.carryIn', { weight: formatWeight(carryInGrams), position: position - 1 }),
    carryOutGrams > 0 &&
      t('production.batch.carryOut', {
        weight: formatWeight(carryOutGrams),
        position: position + 1,
      }),
  ].filter((instruction) => instruction !== false);
}
