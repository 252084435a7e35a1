export { RecipeListScreen as default } from '@/features/recipeList/RecipeListScreen';
