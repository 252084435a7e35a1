export { SavedPlanScreen as default } from '@/features/planner/SavedPlanScreen';
