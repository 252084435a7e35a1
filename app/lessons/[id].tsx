export { LessonScreen as default } from '@/features/learn/lesson/LessonScreen';
