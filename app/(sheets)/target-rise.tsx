export { TargetRiseSheet as default } from '@/features/bake/bulk/TargetRiseSheet';
