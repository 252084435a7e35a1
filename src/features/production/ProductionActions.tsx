import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { sharePdf } from '@/commands/documents';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import type { ProductionDetail } from '@/state/productionSheets';
import { useRunCommand } from '@/state/useRunCommand';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Layout';
import { useBusyState } from '@/ui/useBusyState';

import { renderProductionDocument } from './productionDocument';

export function ProductionActions({
  detail: { sheet, production },
}: {
  detail: ProductionDetail;
}): ReactNode {
  const formatter = useFormatter();
  const runCommand = useRunCommand();
  const [isPrinting, runPrintTask] = useBusyState();

  async function handlePrint(): Promise<void> {
    const markup = renderProductionDocument(formatter, sheet, production, Date.now());
    await runPrintTask(() => runCommand(sharePdf, sheet.name, markup));
  }

  return (
    <Row gap="md" align="stretch">
      <Button
        icon="print-outline"
        label={t('production.actions.print')}
        isDisabled={production.doughs.length === 0}
        isBusy={isPrinting}
        onPress={handlePrint}
      />
      <Button
        variant="primary"
        flex={1}
        icon="add"
        label={t('production.order.add')}
        onPress={() => router.push({ pathname: '/new-order', params: { sheetId: sheet.id } })}
      />
    </Row>
  );
}
