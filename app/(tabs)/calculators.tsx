export { CalculatorHubScreen as default } from '@/features/calculators/CalculatorHubScreen';
