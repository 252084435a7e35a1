export { TroubleshootingScreen as default } from '@/features/starter/TipScreens';
