import type { ReactNode } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Layout';
import { Stat } from '@/ui/Stat';
import { Text } from '@/ui/Text';

import { useFormulaPreview } from './FormulaPreview';

/** The live hydration and dough weight, beside Save. */
export function EditorFooter({ onSave }: { onSave: () => void }): ReactNode {
  const { formatPercent, formatWeight } = useFormatter();
  const { hydrationPct, totalGrams } = useFormulaPreview().formula;

  return (
    <Row gap="insideCard" isWrapping>
      {hydrationPct === undefined ? (
        <Text color="textSecondary" flex={1}>
          {t('recipes.formula.noFlour')}
        </Text>
      ) : (
        <>
          <Stat value={formatPercent(hydrationPct)} label={t('recipes.hydration')} />
          <Stat value={formatWeight(totalGrams)} label={t('recipes.dough')} />
        </>
      )}
      <Column style={{ flexGrow: 1, flexBasis: 80, maxWidth: 132, marginLeft: 'auto' }}>
        <Button variant="primary" label={t('common.save')} onPress={onSave} />
      </Column>
    </Row>
  );
}
