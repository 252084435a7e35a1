export { ConversionScreen as default } from '@/features/calculators/conversion/ConversionScreen';
