import lessonsJson from '@/data/lessons.json';

export interface Lesson {
  id: string;
  kind: 'video' | 'infographic';
  title: string;
  summary: string;
  mediaKey: string;
  /** Increment it when the media file changes, so that devices download the file again. */
  contentVersion: number;
  packId?: string;
  /** Videos only. */
  durationSec?: number;
  /** Width divided by height. */
  aspectRatio: number;
  /** The captions in the media file, and its text alternative. */
  sections: { title: string; text: string }[];
}

// Narrowed without zod, which would load with Guided Bake. The content test validates the file.
export const LESSONS: readonly Lesson[] = lessonsJson.map((lesson) => ({
  ...lesson,
  kind: lesson.kind === 'video' ? 'video' : 'infographic',
}));

export function findLesson(lessonId: string): Lesson | undefined {
  return LESSONS.find((lesson) => lesson.id === lessonId);
}
