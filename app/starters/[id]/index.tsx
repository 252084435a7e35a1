export { StarterDetailScreen as default } from '@/features/starter/detail/StarterDetailScreen';
