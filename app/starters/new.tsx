export { NewStarterScreen as default } from '@/features/starter/editor/StarterEditorScreen';
