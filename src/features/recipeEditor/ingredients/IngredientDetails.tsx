import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { t } from '@/i18n/i18n';
import { DEFAULT_HYDRATION_PCT } from '@/lib/formula';
import { findDefaultStage, hasOwnHydration, INGREDIENT_ROLES } from '@/lib/recipe';
import { createThemedStyles } from '@/theme/ThemeProvider';
import { radius, spacing } from '@/theme/tokens';
import { ChipGroup } from '@/ui/ChipGroup';
import { FormChipGroup, FormNumberField, FormSwitchRow } from '@/ui/form/FormFields';
import { Column } from '@/ui/Layout';

import { useRecipeForm } from '../form/formValues';
import { useFormulaPreview } from '../FormulaPreview';

const ROLE_OPTIONS = INGREDIENT_ROLES.map((value) => ({
  value,
  label: t(`editor.roles.${value}`),
}));

/** The optional properties of an ingredient. */
export function IngredientDetails({ index }: { index: number }): ReactNode {
  const styles = useStyles();
  const { control, setValue } = useRecipeForm();
  const path = `ingredients.${index}` as const;
  const [role, stages] = useWatch({ control, name: [`${path}.role`, 'stages'] });
  const assignedStageId = useFormulaPreview().ingredients[index]?.stageId;

  return (
    <Column gap="md" style={styles.details}>
      <FormChipGroup
        control={control}
        name={`${path}.role`}
        label={t('editor.role')}
        isLabelVisible
        options={ROLE_OPTIONS}
      />
      {hasOwnHydration(role) && (
        <FormNumberField
          control={control}
          name={`${path}.hydration`}
          quantity="percent"
          label={t('editor.hydration')}
          placeholder={String(DEFAULT_HYDRATION_PCT)}
        />
      )}
      {role === 'other' && (
        <FormNumberField
          control={control}
          name={`${path}.waterContent`}
          quantity="percent"
          label={t('editor.waterContent')}
          placeholder="0"
        />
      )}
      {stages.length > 0 && (
        <ChipGroup
          label={t('editor.weighedAt')}
          isLabelVisible
          options={stages.map(({ rowId, title }, stageIndex) => ({
            value: rowId,
            label: title.trim() || t('editor.unnamedStage', { position: stageIndex + 1 }),
          }))}
          value={assignedStageId ?? findDefaultStage(stages)?.rowId}
          onChange={(stageId) => setValue(`${path}.stageId`, stageId, { shouldDirty: true })}
        />
      )}
      <FormSwitchRow
        control={control}
        name={`${path}.isExcludedFromDough`}
        title={t('editor.excluded')}
        subtitle={t('editor.excludedHint')}
      />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  details: {
    marginHorizontal: -spacing.sm,
    padding: spacing.md,
    paddingBottom: 0,
    borderRadius: radius.button,
    backgroundColor: colors.background,
  },
}));
