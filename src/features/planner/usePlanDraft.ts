import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { useState } from 'react';

import { stepTime } from '@/lib/clockTime';
import { RELIABLE_TEMP_C } from '@/lib/fermentation';
import type { NumberRange } from '@/lib/limits';
import type { Plan, PlanAnchor } from '@/lib/planner/plan';
import { getAnchorTime, planBake, type PlanResult, suggestReadyAt } from '@/lib/planner/planBake';
import { getReadyAt } from '@/lib/planner/schedule';
import { applyDoughTemperature } from '@/lib/planner/stageDurations';
import { MS_PER_DAY } from '@/lib/time';
import { useCurrentMinute } from '@/state/clock';
import type { PlannerData } from '@/state/plans';
import { type LiveNumber, useLiveNumber } from '@/ui/form/useLiveNumber';

const DOUGH_TEMP_C_RANGE: NumberRange = { quantity: 'temperature', ...RELIABLE_TEMP_C };
/** How far the day chips reach beyond the earliest finish. */
const PLANNING_PERIOD_MS = 13 * MS_PER_DAY;

interface PlanDraft {
  anchor: PlanAnchor;
  /** Undefined while the typed time is unreadable, and then so is `result`. */
  anchorAt: number | undefined;
  result: PlanResult | undefined;
  days: number[];
  doughTemp: LiveNumber;
  isValid: boolean;
  isDirty: boolean;
  switchAnchor: (anchor: PlanAnchor) => void;
  setAnchorAt: (anchorAt: number | undefined) => void;
}

/** The planner's inputs, starting from `plan` if there is one, and the schedule that they give. */
export function usePlanDraft({ recipe, quietHours }: PlannerData, plan?: Plan): PlanDraft {
  const now = useCurrentMinute();
  const [initialAt] = useState(() => {
    if (!plan) return suggestReadyAt(recipe, quietHours, now);
    return plan.anchor === 'start' ? plan.startAt : plan.readyAt;
  });
  const [anchor, setAnchor] = useState(plan?.anchor ?? 'ready');
  const [anchorAt, setAnchorAt] = useState<number | undefined>(initialAt);
  const doughTemp = useLiveNumber(DOUGH_TEMP_C_RANGE, plan?.doughTempC);

  const { stages } = applyDoughTemperature(recipe, doughTemp.value);
  const result =
    anchorAt === undefined ? undefined : planBake({ stages, anchor, anchorAt, quietHours, now });
  const periodEndAt = getReadyAt({ startAt: now, stages: recipe.stages }) + PLANNING_PERIOD_MS;
  const days = eachDayOfInterval({ start: now, end: Math.max(periodEndAt, anchorAt ?? now) });

  /** Takes the new anchor's time from the schedule on screen. */
  function switchAnchor(newAnchor: PlanAnchor): void {
    setAnchor(newAnchor);
    if (!result) return;
    const time = getAnchorTime(result.schedule, newAnchor);
    setAnchorAt(time < now ? stepTime(now, 1) : time);
  }

  return {
    anchor,
    anchorAt,
    result,
    days: days.map((day) => day.getTime()),
    doughTemp,
    isValid: result !== undefined && !result.conflict && !doughTemp.fieldProps.error,
    isDirty: anchorAt !== initialAt || doughTemp.value !== plan?.doughTempC,
    switchAnchor,
    setAnchorAt,
  };
}
