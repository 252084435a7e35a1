import type { ReactNode } from 'react';

import { t } from '@/i18n/i18n';
import {
  type BakersPercentInputs,
  calculateBakersPercent,
  findRemainderRow,
  type FormulaRow,
} from '@/lib/calculators/bakersPercent';
import { calculateBakersPct } from '@/lib/formula';
import { MAX_INGREDIENT_COUNT } from '@/lib/limits';
import type { EditableInputs } from '@/state/calculators';
import { useServices } from '@/state/services';
import { ListCard } from '@/ui/Card';
import { AddRow } from '@/ui/ListRow';
import { useUndoToast } from '@/ui/overlay/useUndoToast';

import { getRowName } from './bakersPercentCalculation';
import { FormulaRowFields } from './FormulaRowFields';

export function FormulaRowList({
  inputs,
  onChange,
}: EditableInputs<BakersPercentInputs>): ReactNode {
  const { createId } = useServices();
  const showUndoToast = useUndoToast();
  const { entryMode } = inputs;
  const result = calculateBakersPercent(inputs);
  const { ingredients, flourGrams } = result.error ? { ingredients: [], flourGrams: 0 } : result;
  const remainderRow = findRemainderRow(inputs);

  function handleAdd(): void {
    const newRow: FormulaRow = { id: createId(), name: '', role: 'other' };
    onChange(({ rows, knownRowIds }) => ({
      rows: [...rows, newRow],
      knownRowIds: [...knownRowIds, newRow.id],
    }));
  }

  function handleRowChange(changedRow: FormulaRow): void {
    onChange(({ rows }) => ({
      rows: rows.map((row) => (row.id === changedRow.id ? changedRow : row)),
    }));
  }

  function restoreRow(row: FormulaRow, index: number): void {
    onChange((current) => {
      // After a change of entry mode the amount would be read in the wrong unit.
      const restoredRow = current.entryMode === entryMode ? row : { ...row, amount: undefined };
      return { rows: [...current.rows.slice(0, index), restoredRow, ...current.rows.slice(index)] };
    });
  }

  function handleRemove(removedRow: FormulaRow, index: number): void {
    onChange(({ rows }) => ({ rows: rows.filter((row) => row.id !== removedRow.id) }));
    showUndoToast(t('editor.row.removed', { name: getRowName(removedRow.name, index) }), () =>
      restoreRow(removedRow, index),
    );
  }

  return (
    <ListCard>
      {inputs.rows.map((row, index) => {
        const grams = ingredients.find(({ id }) => id === row.id)?.grams;
        return (
          <FormulaRowFields
            key={`${entryMode}:${row.id}`}
            row={row}
            index={index}
            entryMode={entryMode}
            grams={grams}
            bakersPct={grams === undefined ? undefined : calculateBakersPct(grams, flourGrams)}
            isRemainder={row === remainderRow}
            onChange={handleRowChange}
            onRemove={handleRemove}
          />
        );
      })}
      {inputs.rows.length < MAX_INGREDIENT_COUNT && (
        <AddRow label={t('editor.addIngredient')} onPress={handleAdd} />
      )}
    </ListCard>
  );
}
