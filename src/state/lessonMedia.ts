import { useQuery } from '@tanstack/react-query';

import { loadLessonMedia } from '@/commands/lessonMedia';
import type { Lesson } from '@/lib/learn/lessons';

import { useServices } from './services';

interface LessonMedia {
  /** Undefined while loading and after a failure. */
  uri: string | undefined;
  isLoading: boolean;
  refetch: () => void;
}

export function useLessonMedia(lesson: Lesson): LessonMedia {
  const services = useServices();
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['lessonMedia', lesson.id],
    queryFn: () => loadLessonMedia(services, lesson),
  });
  // The query keeps the URL of an earlier request, which may have expired.
  return { uri: isError || isFetching ? undefined : data, isLoading: isFetching, refetch };
}
