export { EditNoteSheet as default } from '@/features/recipeDetail/NoteSheet';
