export { NewRiseSheet as default } from '@/features/starter/logs/LogSheets';
