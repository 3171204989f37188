import { academy } from '../api/academy';
import { storage } from '../device/storage';
import { keys } from '../keys';
import { queryClient } from '../queries';
import { userKey, userScope } from '../scope';

// A lesson that was read offline waits here until the courses are next loaded.
const unsentKey = () => `${userScope()}unsent/lessons-read`;

const withRead = (courses, lessonIds) =>
  courses.map((course) => ({
    ...course,
    lessons: course.lessons?.map((lesson) =>
      lessonIds.includes(lesson.id) ? { ...lesson, read: true } : lesson,
    ),
  }));

const unsent = async (key) => (await storage.get(key)) ?? [];

/** The courses, after the server has been told of any lessons that it hasn't heard were read. */
export async function loadCourses() {
  const key = unsentKey();
  const waiting = await unsent(key);
  // A mark that the server refuses would be refused for ever, so it is dropped.
  const send = (id) =>
    academy.markRead(id).catch((error) => error.refused || Promise.reject(error));
  await Promise.all(waiting.map(send));
  if (waiting.length > 0) {
    const since = (await unsent(key)).filter((id) => !waiting.includes(id));
    await storage.set(key, since);
  }
  return withRead(await academy.courses(), await unsent(key));
}

export async function markLessonRead(lessonId) {
  const key = unsentKey();
  const queryKey = userKey(...keys.courses);
  await storage.set(key, [...(await unsent(key)), lessonId]);
  const { data, dataUpdatedAt } = queryClient.getQueryState(queryKey) ?? {};
  if (!data) return;
  queryClient.setQueryData(queryKey, withRead(data, [lessonId]), { updatedAt: dataUpdatedAt });
  await queryClient.invalidateQueries({ queryKey });
}
