import { type ReactNode, useState } from 'react';

import type { ImportedRecipe } from '@/lib/recipeImport/importedRecipe';

import { RecipeEditor } from '../RecipeEditor';
import { fillStageTitles } from './pastedDraft';
import { PasteForm } from './PasteForm';

export function PasteRecipeScreen(): ReactNode {
  const [recipe, setRecipe] = useState<ImportedRecipe>();
  if (!recipe) return <PasteForm onParse={setRecipe} />;
  return <RecipeEditor draft={fillStageTitles(recipe)} pastedRecipe={recipe} />;
}
