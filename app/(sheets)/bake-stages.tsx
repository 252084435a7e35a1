export { StageOverviewSheet as default } from '@/features/bake/StageOverviewSheet';
