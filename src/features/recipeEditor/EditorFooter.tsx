import type { ReactNode } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Layout';
import { Stat } from '@/ui/Stat';
import { Text } from '@/ui/Text';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

import { useFormulaPreview } from './FormulaPreview';

function FormulaTotals(): ReactNode {
  const { formatPercent, formatWeight } = useFormatter();
  const isCompact = useIsCompactLayout();
  const { hydrationPct, totalGrams } = useFormulaPreview().formula;

  if (hydrationPct === undefined) {
    return (
      <Text color="textSecondary" flex={1} maxFontSizeMultiplier={1.3}>
        {t('recipes.formula.noFlour')}
      </Text>
    );
  }

  const hydration = formatPercent(hydrationPct);
  const weight = formatWeight(totalGrams);
  if (isCompact) {
    return (
      <Text variant="captionBold" flex={1} maxFontSizeMultiplier={1.3}>
        {t('editor.compactTotals', { hydration, weight })}
      </Text>
    );
  }
  return (
    <Row flex={1} gap="insideCard" isWrapping style={{ rowGap: 0 }}>
      <Stat value={hydration} label={t('recipes.hydration')} />
      <Stat value={weight} label={t('recipes.dough')} />
    </Row>
  );
}

/** The live hydration and dough weight, beside Save. */
export function EditorFooter({ onSave }: { onSave: () => void }): ReactNode {
  return (
    <Row>
      <FormulaTotals />
      <Column style={{ minWidth: 104 }}>
        <Button variant="primary" label={t('common.save')} onPress={onSave} />
      </Column>
    </Row>
  );
}
