import { useEffect } from 'react';

import { loadCourses, markLessonRead } from '../services/academy/readMarks';
import { academy } from '../services/api/academy';
import { keys } from '../services/keys';
import { reload, useUserQuery } from './useServerData';

export const ACADEMY_KEYS = [keys.courses, keys.progress, keys.certificates];

export const reloadAcademy = () => reload(...ACADEMY_KEYS, keys.offer);

/** One stored answer holds every owned lesson, which is what makes them readable offline. */
export const useCourses = (select) => useUserQuery(keys.courses, loadCourses, { select });

/** `data` is null when there is no such course. */
export const useCourse = (courseId) =>
  useCourses((courses) => courses.find(({ id }) => id === courseId) ?? null);

/** `{ course, lesson }`, or null unless the user owns the lesson. Opening it marks it as read. */
export function useLesson(lessonId) {
  const query = useCourses(
    (courses) =>
      courses
        .flatMap((course) => course.lessons?.map((lesson) => ({ course, lesson })) ?? [])
        .find(({ lesson }) => lesson.id === lessonId) ?? null,
  );
  const unread = query.data?.lesson.read === false;
  useEffect(() => {
    // On a full disk the lesson stays unticked, and can still be read.
    if (unread) markLessonRead(lessonId).catch(() => {});
  }, [unread, lessonId]);
  return query;
}

export const useProgress = () => useUserQuery(keys.progress, academy.progress);

export const useCertificates = () => useUserQuery(keys.certificates, academy.certificates);
