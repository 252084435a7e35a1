export { EditFinishedBakeScreen as default } from '@/features/bake/history/EditFinishedBakeScreen';
