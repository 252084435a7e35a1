export { FinishedBakeScreen as default } from '@/features/bake/history/FinishedBakeScreen';
