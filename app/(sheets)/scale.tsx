export { ScaleSheet as default } from '@/features/scale/ScaleSheet';
