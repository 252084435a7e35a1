export { QuietHoursSheet as default } from '@/features/planner/QuietHoursSheet';
