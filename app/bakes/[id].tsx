export { GuidedBakeScreen as default } from '@/features/bake/GuidedBakeScreen';
