import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { MAX_STAGE_COUNT } from '@/lib/limits';
import { getStageTemplate } from '@/lib/stageTemplates';
import { useServices } from '@/state/services';
import { ListCard } from '@/ui/Card';
import { AddRow, ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';

import { createStageValues, type StageValues, useRecipeForm } from '../form/formValues';
import { useRowMenu } from '../useRowMenu';
import { StageRow } from './StageRow';

export function StagesSection(): ReactNode {
  const formatter = useFormatter();
  const { createId } = useServices();
  const { control, getValues, setValue } = useRecipeForm();
  const category = useWatch({ control, name: 'category' });
  const { fields, append, replace, move, remove, insert } = useFieldArray({
    control,
    name: 'stages',
  });
  const openRowMenu = useRowMenu<StageValues>({ rowCount: fields.length, move, remove, insert });
  const template = getStageTemplate(category);

  function handleUseTemplate(): void {
    setValue('templateCategory', category);
    replace(template.map((stage) => createStageValues(formatter, stage)));
  }

  function handleAdd(): void {
    append(
      createStageValues(formatter, {
        id: createId(),
        kind: 'other',
        title: '',
        instructions: '',
        durationMin: 0,
      }),
      { focusName: `stages.${fields.length}.title` },
    );
  }

  function handleMenuPress(index: number, title: string): void {
    openRowMenu(index, title, getValues(`stages.${index}`));
  }

  return (
    <Section title={t('recipes.sections.stages')}>
      <ListCard>
        {fields.length === 0 && (
          <ListRow
            icon="sparkles"
            color="timerStrong"
            title={t(`editor.useTemplate.${category}`)}
            subtitle={template.map((stage) => stage.title).join(', ')}
            onPress={handleUseTemplate}
          />
        )}
        {fields.map(({ id }, index) => (
          <StageRow key={id} index={index} onMenuPress={handleMenuPress} />
        ))}
        {fields.length < MAX_STAGE_COUNT && (
          <AddRow label={t('editor.addStage')} onPress={handleAdd} />
        )}
      </ListCard>
    </Section>
  );
}
