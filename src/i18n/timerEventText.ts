import type { Timer } from '@/lib/timer';
import type { TimerEvent } from '@/lib/timerEvents';

import { t } from './i18n';

/** "Fold 3 of 4", "Preheat the oven" or "Final proof is done". */
export function describeTimerEvent({ stageTitle }: Timer, event: TimerEvent): string {
  if (event.kind === 'reminder') {
    const { label, ordinal, count } = event;
    return count === 1
      ? label
      : t('timers.events.reminder', { label, position: ordinal, total: count });
  }
  if (event.kind === 'preheat') return t('timers.events.preheat');
  return stageTitle === undefined
    ? t('timers.events.quickTimerDue')
    : t('timers.events.stageDue', { stageTitle });
}

/** Lowercases a title for use inside a sentence, unless it starts with an acronym. */
export function lowercaseFirstLetter(text: string): string {
  return text.replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase());
}

/** Names the dough and the action: "Country sourdough: fold 3 of 4". */
export function formatAlertTitle(timer: Timer, event: TimerEvent): string {
  return t('alerts.timer.title', {
    name: timer.name,
    action: lowercaseFirstLetter(describeTimerEvent(timer, event)),
  });
}
