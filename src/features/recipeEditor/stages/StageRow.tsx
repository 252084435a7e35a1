import { type ReactNode, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { STAGE_ICONS } from '@/components/recipeAppearance';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { describeStageReminders, formatStageDuration } from '@/i18n/recipeText';
import { spacing } from '@/theme/tokens';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Column, Row } from '@/ui/Layout';
import { ListRow } from '@/ui/ListRow';

import { useRecipeForm } from '../form/formValues';
import { createStageSchema } from '../form/stageSchema';
import { ReviewMark } from '../ReviewMark';
import { StageFields } from './StageFields';

interface StageRowProps {
  index: number;
  onMenuPress: (index: number, title: string) => void;
}

/** A stage's summary, which expands to its fields. A new or invalid stage opens by itself. */
export function StageRow({ index, onMenuPress }: StageRowProps): ReactNode {
  const formatter = useFormatter();
  const { control } = useRecipeForm();
  const values = useWatch({ control, name: `stages.${index}` });
  const hasError = useFormState({ control }).errors.stages?.[index] !== undefined;
  const [isExpanded, setIsExpanded] = useState(values.title === '');

  if (hasError && !isExpanded) setIsExpanded(true);
  const title = values.title.trim() || t('editor.unnamedStage', { position: index + 1 });
  const stage = createStageSchema(formatter).safeParse({ ...values, title }).data;

  return (
    <Column>
      <Row style={{ gap: 0, marginRight: -spacing.betweenCards }}>
        <Column flex={1}>
          <ListRow
            icon={STAGE_ICONS[values.kind]}
            title={title}
            subtitle={
              stage && joinDetails(formatStageDuration(stage), describeStageReminders(stage))
            }
            trailing={
              <Icon
                name={isExpanded ? 'chevron-up' : 'chevron-down'}
                size={18}
                color="textSecondary"
              />
            }
            aria-expanded={isExpanded}
            isRepeatable
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </Column>
        <IconButton
          variant="plain"
          icon="ellipsis-vertical"
          label={t('editor.row.menu', { name: title })}
          onPress={() => onMenuPress(index, title)}
        />
      </Row>
      <ReviewMark path={`stages.${index}`} name={title} />
      {isExpanded && <StageFields index={index} kind={values.kind} title={title} />}
    </Column>
  );
}
