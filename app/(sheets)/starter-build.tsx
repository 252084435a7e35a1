export { BuildSheet as default } from '@/features/starter/BuildSheet';
