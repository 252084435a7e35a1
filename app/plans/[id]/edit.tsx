export { EditPlanScreen as default } from '@/features/planner/EditPlanScreen';
