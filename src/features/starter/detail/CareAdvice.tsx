import type { ReactNode } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import type { StarterHealth } from '@/lib/starter/health';
import { getDailyTip } from '@/lib/starter/tips';
import { Callout } from '@/ui/Callout';

import { formatRise } from '../starterText';

/** A verdict on an established starter's strength, and the tip of the day. */
export function CareAdvice({ health }: { health: StarterHealth }): ReactNode {
  const formatter = useFormatter();
  const { level, dayNumber, peakRisePct = 0 } = health;
  const tip = getDailyTip(health);

  return (
    <>
      {level !== 'establishing' && (
        <Callout
          tone={level === 'weak' ? 'primary' : 'timer'}
          icon="pulse"
          title={t(`starter.health.${level}.title`)}
          message={t(`starter.health.${level}.message`, {
            peak: formatRise(formatter, peakRisePct),
          })}
        />
      )}
      {tip && (
        <Callout
          tone="accent"
          title={
            level === 'establishing'
              ? t('starter.tips.dayTitle', { dayNumber, title: tip.title })
              : tip.title
          }
          message={formatter.formatTemperatureTokens(tip.text)}
        />
      )}
    </>
  );
}
