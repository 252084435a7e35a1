export { NotFoundScreen as default } from '@/ui/screen/StatusScreens';
