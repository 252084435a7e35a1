export { EditRecipeScreen as default } from '@/features/recipeEditor/EditRecipeScreen';
