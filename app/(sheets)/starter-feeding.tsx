export { NewFeedingSheet as default } from '@/features/starter/logs/LogSheets';
