export { NewProductionSheet as default } from '@/features/production/SheetSettingsForm';
