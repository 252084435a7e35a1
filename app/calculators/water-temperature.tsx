export { WaterTemperatureScreen as default } from '@/features/calculators/temperature/WaterTemperatureScreen';
