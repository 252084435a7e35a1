export { QuickTimerSheet as default } from '@/features/timers/QuickTimerSheet';
