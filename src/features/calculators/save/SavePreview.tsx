import type { ReactNode } from 'react';

import { FormulaTable } from '@/components/FormulaTable';
import { t } from '@/i18n/i18n';
import { MAX_NAME_LENGTH } from '@/lib/limits';
import { Callout } from '@/ui/Callout';
import { Card } from '@/ui/Card';
import { TextField } from '@/ui/form/TextField';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';

import { isNameMissing, type PendingSave } from './pendingSave';
import { UpdatePreview } from './UpdatePreview';

function TargetHeading({ overline, name }: { overline: string; name: string }): ReactNode {
  return (
    <Column>
      <Text variant="label" color="textSecondary">
        {overline}
      </Text>
      <Text role="heading" variant="titleSmall">
        {name}
      </Text>
    </Column>
  );
}

interface SavePreviewProps {
  save: PendingSave;
  onChange: (save: PendingSave) => void;
}

export function SavePreview({ save, onChange }: SavePreviewProps): ReactNode {
  switch (save.kind) {
    case 'create':
      return (
        <>
          <TextField
            label={t('editor.name')}
            selectTextOnFocus
            maxLength={MAX_NAME_LENGTH}
            value={save.content.name}
            error={isNameMissing(save) ? t('editor.errors.recipeName') : undefined}
            onChangeText={(name) => onChange({ ...save, content: { ...save.content, name } })}
          />
          <FormulaTable recipe={save.content} />
        </>
      );
    case 'update':
      return (
        <>
          <TargetHeading overline={t('calculators.save.previewUpdate')} name={save.recipe.name} />
          <UpdatePreview previous={save.recipe} next={save.content} />
        </>
      );
    case 'note':
      return (
        <>
          <TargetHeading overline={t('calculators.save.previewNote')} name={save.recipe.name} />
          <Card>
            <Text>{save.note.text}</Text>
          </Card>
        </>
      );
    case 'refused':
      return (
        <Callout tone="danger" title={save.reason} message={t('calculators.save.refusedHint')} />
      );
  }
}
