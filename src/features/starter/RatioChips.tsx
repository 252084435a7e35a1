import type { ReactNode } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { type FeedingRatio, isSameRatio, listRatioOptions } from '@/lib/starter/feeding';
import { ChipGroup } from '@/ui/ChipGroup';

import { formatRatio } from './starterText';

interface RatioChipsProps {
  /** Offered beside the presets when it differs from them. */
  previousRatio: FeedingRatio | undefined;
  value: FeedingRatio | undefined;
  onChange: (ratio: FeedingRatio) => void;
}

export function RatioChips({ previousRatio, value, onChange }: RatioChipsProps): ReactNode {
  const formatter = useFormatter();
  const ratios = listRatioOptions(previousRatio);

  function handleChange(index: number): void {
    const ratio = ratios[index];
    if (ratio) onChange(ratio);
  }

  return (
    <ChipGroup
      label={t('starter.feeding.ratio')}
      isLabelVisible
      layout="stretch"
      options={ratios.map((ratio, index) => ({
        value: index,
        label: formatRatio(formatter, ratio),
      }))}
      value={value && ratios.findIndex((ratio) => isSameRatio(value, ratio))}
      onChange={handleChange}
    />
  );
}
