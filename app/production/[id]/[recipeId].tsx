export { BatchScreen as default } from '@/features/production/BatchScreen';
