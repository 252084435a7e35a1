export { EditOrderSheet as default } from '@/features/production/OrderForm';
