import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { t } from '@/i18n/i18n';
import type { Recipe } from '@/lib/recipe';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Layout';
import { goBack } from '@/ui/screen/goBack';
import { Sheet } from '@/ui/screen/Sheet';

import type { SaveOptions } from '../shared/calculation';
import { isNameMissing, type PendingSave } from './pendingSave';
import { SavePreview } from './SavePreview';
import { SaveTargetPicker } from './SaveTargetPicker';
import { useCommitSave } from './useCommitSave';

function PreviewActions({ save, onBack }: { save: PendingSave; onBack: () => void }): ReactNode {
  const commitSave = useCommitSave();
  if (save.kind === 'refused') {
    return <Button label={t('calculators.save.changeTarget')} onPress={onBack} />;
  }
  return (
    <Row gap="md" align="stretch">
      <Button label={t('common.back')} onPress={onBack} />
      <Button
        variant="primary"
        flex={1}
        label={t(`calculators.save.confirm.${save.kind}`)}
        isDisabled={isNameMissing(save)}
        onPress={() => commitSave(save)}
      />
    </Row>
  );
}

interface SaveFormProps {
  options: SaveOptions;
  loadedRecipe: Recipe | undefined;
}

/** Two steps in one sheet: the baker chooses a recipe, then confirms a preview of the change. */
export function SaveForm({ options, loadedRecipe }: SaveFormProps): ReactNode {
  const [save, setSave] = useState<PendingSave>();

  function handleSelect(selectedSave: PendingSave): void {
    Keyboard.dismiss();
    setSave(selectedSave);
  }

  // The keys give each step its own scroll position.
  return save ? (
    <Sheet
      key="preview"
      title={t('calculators.save.action')}
      footer={<PreviewActions save={save} onBack={() => setSave(undefined)} />}
    >
      <SavePreview save={save} onChange={setSave} />
    </Sheet>
  ) : (
    <Sheet
      key="target"
      title={t('calculators.save.action')}
      isFullHeight={!options.isLimitedToLoadedRecipe}
      footer={<Button label={t('common.cancel')} onPress={goBack} />}
    >
      <SaveTargetPicker options={options} loadedRecipe={loadedRecipe} onSelect={handleSelect} />
    </Sheet>
  );
}
