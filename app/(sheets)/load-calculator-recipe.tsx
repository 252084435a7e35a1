export { LoadRecipeSheet as default } from '@/features/calculators/LoadRecipeSheet';
