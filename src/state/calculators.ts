import { useEffect, useId, useState } from 'react';

import { saveCalculatorInputs } from '@/commands/calculators';
import { storedCalculators } from '@/db/repositories/calculators';
import { findRecipe } from '@/db/repositories/recipes';
import type {
  CalculatorInputs,
  CalculatorName,
  CalculatorState,
} from '@/lib/calculators/calculator';
import type { Recipe } from '@/lib/recipe';

import { useServices } from './services';
import { type DatabaseQuery, useDatabaseQuery } from './useDatabaseQuery';

export interface StoredCalculator<Name extends CalculatorName> extends CalculatorState<
  CalculatorInputs[Name]
> {
  loadedRecipe: Recipe | undefined;
}

/** The properties that change, or a function that derives them from the current inputs. */
type InputChanges<Inputs> = Partial<Inputs> | ((current: Inputs) => Partial<Inputs>);

export interface EditableInputs<Inputs> {
  inputs: Inputs;
  onChange: (changes: InputChanges<Inputs>) => void;
}

export function useStoredCalculator<Name extends CalculatorName>(
  name: Name,
): DatabaseQuery<StoredCalculator<Name>> {
  // Typing refetches nothing, so a cache entry that another screen holds can be out of date.
  const instanceId = useId();
  return useDatabaseQuery(['calculator', name, instanceId], async (tx) => {
    const state = await storedCalculators[name].read(tx);
    const loadedRecipe =
      state.recipeId === undefined ? undefined : await findRecipe(tx, state.recipeId);
    return { ...state, loadedRecipe };
  });
}

/** Holds a calculator's inputs, and stores each change after it has rendered. */
export function useEditableInputs<Name extends CalculatorName>(
  name: Name,
  storedInputs: CalculatorInputs[Name],
): EditableInputs<CalculatorInputs[Name]> {
  const services = useServices();
  const [{ inputs, isEdited }, setState] = useState({ inputs: storedInputs, isEdited: false });

  // useRunCommand would refetch every mounted query on each keystroke.
  useEffect(() => {
    if (isEdited) saveCalculatorInputs(services, name, inputs).catch(console.error);
  }, [services, name, inputs, isEdited]);

  function handleChange(changes: InputChanges<CalculatorInputs[Name]>): void {
    setState(({ inputs: current }) => ({
      inputs: { ...current, ...(typeof changes === 'function' ? changes(current) : changes) },
      isEdited: true,
    }));
  }

  return { inputs, onChange: handleChange };
}
