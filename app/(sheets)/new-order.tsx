export { NewOrderSheet as default } from '@/features/production/OrderForm';
