export { DoughTemperatureScreen as default } from '@/features/calculators/temperature/DoughTemperatureScreen';
