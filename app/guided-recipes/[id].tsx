export { GuidedRecipeScreen as default } from '@/features/learn/GuidedRecipeScreen';
