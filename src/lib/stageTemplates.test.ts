import { CATEGORIES, INGREDIENT_ROLES } from './recipe';
import { findStageIdForRole, getStageTemplate } from './stageTemplates';

it.each(CATEGORIES)('weighs every role at some stage of the %s template', (category) => {
  expect(
    INGREDIENT_ROLES.filter((role) => !findStageIdForRole(getStageTemplate(category), role)),
  ).toEqual([]);
});
