export { HydrationScreen as default } from '@/features/calculators/hydration/HydrationScreen';
