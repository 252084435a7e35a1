import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { deleteOrderLine, saveOrderLine } from '@/commands/productionSheets';
import { QueryBoundary } from '@/components/QueryBoundary';
import { RecipePicker } from '@/components/RecipePicker';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { createNumberInput } from '@/i18n/numberInput';
import type { Pieces } from '@/lib/production/productionSheet';
import { type OrderDetail, useOrderDetail } from '@/state/productionSheets';
import type { RecipeSummary } from '@/state/recipes';
import { useRunCommand } from '@/state/useRunCommand';
import { useSaveAndClose } from '@/state/useSaveAndClose';
import { Button } from '@/ui/Button';
import { ListCard } from '@/ui/Card';
import { useValidatedForm } from '@/ui/form/useValidatedForm';
import { Row } from '@/ui/Layout';
import { ListRow } from '@/ui/ListRow';
import { useUndoToast } from '@/ui/overlay/useUndoToast';
import { Sheet } from '@/ui/screen/Sheet';

import { createOrderSchema, OrderFields } from './OrderFields';

function OrderForm({ sheetId, order }: { sheetId: string; order?: OrderDetail }): ReactNode {
  const formatter = useFormatter();
  const runCommand = useRunCommand();
  const showUndoToast = useUndoToast();
  const [recipe, setRecipe] = useState(order?.recipe);
  const { control, handleSubmit } = useValidatedForm(createOrderSchema, {
    pieceCount: createNumberInput(formatter, order?.line.pieceCount, 'unitless'),
    pieceGrams: createNumberInput(formatter, order?.line.pieceGrams, 'weight'),
  });
  const isRecipeChanged = Boolean(order && recipe && recipe.id !== order.recipe.id);
  const { saveAndClose } = useSaveAndClose(useFormState({ control }).isDirty || isRecipeChanged);

  function handleSelectRecipe({ id, name }: RecipeSummary): void {
    setRecipe({ id, name, isDeleted: false });
  }

  async function handleSave({ id, name }: OrderDetail['recipe'], pieces: Pieces): Promise<void> {
    const line = { ...order?.line, recipeId: id, recipeName: name, ...pieces };
    await saveAndClose(saveOrderLine, sheetId, line);
  }

  async function handleRemove({ line, lineIndex }: OrderDetail): Promise<void> {
    const { isSuccess } = await saveAndClose(deleteOrderLine, sheetId, line.id);
    if (!isSuccess) return;
    showUndoToast(t('production.order.removed'), () =>
      runCommand(saveOrderLine, sheetId, line, lineIndex),
    );
  }

  if (!recipe) {
    return (
      <Sheet
        title={t('production.order.chooseRecipe')}
        isFullHeight
        footer={
          <Button
            icon="add"
            isGuardedOnMount
            label={t('recipes.empty.create')}
            onPress={() => router.replace('/recipes/new')}
          />
        }
      >
        <RecipePicker onSelect={handleSelectRecipe} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={t(order ? 'production.order.edit' : 'production.order.add')}
      footer={
        <Row gap="md" align="stretch">
          {order && (
            <Button label={t('production.order.remove')} onPress={() => handleRemove(order)} />
          )}
          <Button
            variant="primary"
            flex={1}
            label={t('production.order.save')}
            onPress={handleSubmit((pieces) => handleSave(recipe, pieces))}
          />
        </Row>
      }
    >
      <ListCard>
        <ListRow
          icon={recipe.isDeleted ? 'alert-circle' : 'book-outline'}
          color={recipe.isDeleted ? 'danger' : 'text'}
          title={recipe.name}
          subtitle={joinDetails(
            recipe.isDeleted && t('production.errors.recipeDeleted.title'),
            t('production.order.changeRecipe'),
          )}
          onPress={() => setRecipe(undefined)}
        />
      </ListCard>
      <OrderFields control={control} hasAutoFocus={!order} />
    </Sheet>
  );
}

export function NewOrderSheet(): ReactNode {
  const { sheetId } = useLocalSearchParams<{ sheetId: string }>();
  return <OrderForm sheetId={sheetId} />;
}

export function EditOrderSheet(): ReactNode {
  const { sheetId, lineId } = useLocalSearchParams<{ sheetId: string; lineId: string }>();
  const query = useOrderDetail(sheetId, lineId);
  return (
    <QueryBoundary query={query} isSheet>
      {(order) => <OrderForm sheetId={sheetId} order={order} />}
    </QueryBoundary>
  );
}
