export { StarterListScreen as default } from '@/features/starter/list/StarterListScreen';
