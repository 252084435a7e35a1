export { BakersPercentScreen as default } from '@/features/calculators/bakersPercent/BakersPercentScreen';
