export { PasteRecipeScreen as default } from '@/features/recipeEditor/paste/PasteRecipeScreen';
