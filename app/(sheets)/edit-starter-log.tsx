export { EditLogSheet as default } from '@/features/starter/logs/LogSheets';
