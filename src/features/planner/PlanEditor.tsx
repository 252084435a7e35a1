import type { ReactNode } from 'react';

import { savePlan } from '@/commands/plans';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { appendScaleFactor } from '@/i18n/planText';
import { getOppositeAnchor, getPlanTimes, type Plan, PLAN_ANCHORS } from '@/lib/planner/plan';
import type { PlannerData } from '@/state/plans';
import { useSaveAndClose } from '@/state/useSaveAndClose';
import { Button } from '@/ui/Button';
import { ChipGroup } from '@/ui/ChipGroup';
import { DayTimeField } from '@/ui/form/DayTimeField';
import { StackHeader } from '@/ui/screen/Header';
import { Screen } from '@/ui/screen/Screen';

import { ConflictNotice } from './ConflictNotice';
import { DurationChanges } from './DurationChanges';
import { KitchenSection } from './KitchenSection';
import { PlanTimeCard } from './PlanTimeCard';
import { ScheduleList } from './ScheduleList';
import { usePlanDraft } from './usePlanDraft';

interface PlanEditorProps extends PlannerData {
  scaleFactor: number;
  /** Undefined for a new plan. */
  plan?: Plan;
  onSaved?: (planId: string) => void;
}

export function PlanEditor({
  recipe,
  quietHours,
  scaleFactor,
  plan,
  onSaved,
}: PlanEditorProps): ReactNode {
  const formatter = useFormatter();
  const draft = usePlanDraft({ recipe, quietHours }, plan);
  const { anchor, result, doughTemp } = draft;
  const { saveAndClose } = useSaveAndClose(draft.isDirty);
  const overline = t(plan ? 'planner.editTitle' : 'planner.title');

  async function handleSave(): Promise<void> {
    if (!result) return;
    const { value: planId } = await saveAndClose(savePlan, {
      id: plan?.id,
      recipeId: recipe.id,
      scaleFactor,
      anchor,
      doughTempC: doughTemp.value,
      ...getPlanTimes(recipe, result.schedule),
    });
    if (planId !== undefined) onSaved?.(planId);
  }

  return (
    <Screen
      header={
        <StackHeader
          overline={appendScaleFactor(formatter, overline, scaleFactor)}
          title={recipe.name}
        />
      }
      footer={
        <Button
          variant="primary"
          icon={plan ? undefined : 'notifications'}
          label={t(plan ? 'planner.saveChanges' : 'planner.save')}
          isDisabled={!draft.isValid}
          isGuardedOnMount
          onPress={handleSave}
        />
      }
    >
      <ChipGroup
        layout="stretch"
        label={t('planner.anchor')}
        options={PLAN_ANCHORS.map((value) => ({ value, label: t(`planner.anchors.${value}`) }))}
        value={anchor}
        onChange={draft.switchAnchor}
      />
      <DayTimeField
        label={t(`planner.anchors.${anchor}`)}
        days={draft.days}
        value={draft.anchorAt}
        onChange={draft.setAnchorAt}
      />
      {result?.conflict && (
        <ConflictNotice
          conflict={result.conflict}
          startAt={result.schedule.startAt}
          anchor={anchor}
          onSelectTime={draft.setAnchorAt}
        />
      )}
      {result && !result.conflict && (
        <>
          <PlanTimeCard
            shownTime={getOppositeAnchor(anchor)}
            schedule={result.schedule}
            quietHours={quietHours}
          />
          <DurationChanges recipe={recipe} schedule={result.schedule} />
        </>
      )}
      {result && <ScheduleList schedule={result.schedule} quietHours={quietHours} />}
      <KitchenSection recipe={recipe} quietHours={quietHours} doughTemp={doughTemp} />
    </Screen>
  );
}
