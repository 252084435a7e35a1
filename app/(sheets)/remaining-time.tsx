export { RemainingTimeSheet as default } from '@/features/timers/RemainingTimeSheet';
