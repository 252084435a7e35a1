export { ProductionListScreen as default } from '@/features/production/ProductionListScreen';
