export { NewRecipeScreen as default } from '@/features/recipeEditor/NewRecipeScreen';
