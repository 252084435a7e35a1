export { HistoryScreen as default } from '@/features/starter/logs/HistoryScreen';
