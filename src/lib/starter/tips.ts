import tipsJson from '@/data/starterTips.json';

import type { StarterHealth } from './health';

export const TIP_TOPICS = ['establishing', 'strengthening', 'maintenance'] as const;
export type TipTopic = (typeof TIP_TOPICS)[number];

export interface Tip {
  title: string;
  /** May contain `{tempC:24}` tokens. */
  text: string;
}

/** `establishing` holds one tip for each of the first 14 days, in order. */
export const TIPS: Record<TipTopic, Tip[]> = tipsJson;
export const TROUBLESHOOTING_TIPS: Tip[] = tipsJson.troubleshooting;
export const SAFETY_WARNING: Tip = tipsJson.safetyWarning;

export function getTipTopic({ level }: StarterHealth): TipTopic {
  if (level === 'establishing') return 'establishing';
  return level === 'weak' ? 'strengthening' : 'maintenance';
}

/** Advances through the topic's tips by one a day. */
export function getDailyTip(health: StarterHealth): Tip | undefined {
  const tips = TIPS[getTipTopic(health)];
  return tips[(health.dayNumber - 1) % tips.length];
}
