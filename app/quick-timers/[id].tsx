export { QuickTimerScreen as default } from '@/features/timers/QuickTimerScreen';
