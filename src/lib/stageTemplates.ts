// The stages that a new recipe of each category can start from.
import { z } from 'zod';

import templatesJson from '@/data/stageTemplates.json';

import { CATEGORIES, type Category, INGREDIENT_ROLES, type IngredientRole } from './recipe';
import { stageSchema } from './recipeSchema';

const templateSchema = z.array(
  stageSchema.extend({ weighedRoles: z.array(z.enum(INGREDIENT_ROLES)).default([]) }),
);

export type StageTemplate = z.infer<typeof templateSchema>;

const TEMPLATES = z.record(z.enum(CATEGORIES), templateSchema).parse(templatesJson);

export function getStageTemplate(category: Category): StageTemplate {
  return TEMPLATES[category];
}

export function findStageIdForRole(
  template: StageTemplate,
  role: IngredientRole,
): string | undefined {
  return template.find((stage) => stage.weighedRoles.includes(role))?.id;
}
