import { Refusal } from '../platform/errors.js';
import { coursesIn } from './catalogue.js';

/** The ids of the courses that a user may read: the free ones and those that they bought. */
export async function ownedCourseIds({ db }, userId) {
  const bought = await db
    .selectFrom('entitlements')
    .select('courseId')
    .where('userId', '=', userId)
    .execute();
  const free = coursesIn('en').filter((course) => course.free);
  return new Set([...free.map(({ id }) => id), ...bought.map(({ courseId }) => courseId)]);
}

export async function requireOwned(context, userId, courseId) {
  const owned = await ownedCourseIds(context, userId);
  if (!owned.has(courseId)) throw new Refusal(403, 'academy:errors.course_locked');
}
