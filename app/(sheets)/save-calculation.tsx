export { SaveCalculationSheet as default } from '@/features/calculators/save/SaveCalculationSheet';
