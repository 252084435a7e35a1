export { EditStarterScreen as default } from '@/features/starter/editor/StarterEditorScreen';
