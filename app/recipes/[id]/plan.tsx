export { NewPlanScreen as default } from '@/features/planner/NewPlanScreen';
