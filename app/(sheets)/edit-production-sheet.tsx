export { EditProductionSheet as default } from '@/features/production/SheetSettingsForm';
