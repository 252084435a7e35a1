import type { ComponentType, ReactNode } from 'react';

import { QueryBoundary } from '@/components/QueryBoundary';
import type { CalculatorInputs, CalculatorName } from '@/lib/calculators/calculator';
import type { Recipe } from '@/lib/recipe';
import {
  type EditableInputs,
  type StoredCalculator,
  useEditableInputs,
  useStoredCalculator,
} from '@/state/calculators';

export interface CalculatorFormProps<Inputs> extends EditableInputs<Inputs> {
  loadedRecipe: Recipe | undefined;
}

interface CalculatorLoaderProps<Name extends CalculatorName> {
  name: Name;
  Form: ComponentType<CalculatorFormProps<CalculatorInputs[Name]>>;
}

function EditableCalculator<Name extends CalculatorName>({
  name,
  Form,
  stored,
}: CalculatorLoaderProps<Name> & { stored: StoredCalculator<Name> }): ReactNode {
  const { inputs, onChange } = useEditableInputs(name, stored.inputs);
  return <Form inputs={inputs} onChange={onChange} loadedRecipe={stored.loadedRecipe} />;
}

/** Renders `Form` with the inputs that the calculator had last time. */
export function CalculatorLoader<Name extends CalculatorName>(
  props: CalculatorLoaderProps<Name>,
): ReactNode {
  const query = useStoredCalculator(props.name);
  return (
    <QueryBoundary query={query}>
      {(stored) => <EditableCalculator key={stored.revision} stored={stored} {...props} />}
    </QueryBoundary>
  );
}
