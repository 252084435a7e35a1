export { PrefermentScreen as default } from '@/features/calculators/preferment/PrefermentScreen';
