export { NewNoteSheet as default } from '@/features/recipeDetail/NoteSheet';
