export { ReadingSheet as default } from '@/features/bake/bulk/ReadingSheet';
