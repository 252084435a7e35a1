export { RecipeDetailScreen as default } from '@/features/recipeDetail/RecipeDetailScreen';
