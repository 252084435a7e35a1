export { TipsScreen as default } from '@/features/starter/TipScreens';
