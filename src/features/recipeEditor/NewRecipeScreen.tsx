import type { ReactNode } from 'react';

import { t } from '@/i18n/i18n';

import type { RecipeDraft } from './form/formValues';
import { RecipeEditor } from './RecipeEditor';

const BASIC_ROLES = ['flour', 'water', 'salt'] as const;

const EMPTY_DRAFT: RecipeDraft = {
  name: '',
  category: 'bread',
  ingredients: BASIC_ROLES.map((role) => ({ id: role, role, name: t(`editor.basicRows.${role}`) })),
  stages: [],
};

export function NewRecipeScreen(): ReactNode {
  return <RecipeEditor draft={EMPTY_DRAFT} />;
}
