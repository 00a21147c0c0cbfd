import { createPersistedStore } from './createPersistedStore';
import { omitKey } from '../lib/objects';

/** The last `GET /courses/{id}` response of each pinned course, so that its page opens offline. */
export function createPinnedCoursesStore(files) {
  return createPersistedStore({
    files,
    name: 'pinnedCourses',
    initialState: { coursesById: {} },
    createActions: (set) => ({
      saveCourse: (course) =>
        set((state) => ({ coursesById: { ...state.coursesById, [course.id]: course } })),
      unpinCourse: (courseId) =>
        set((state) => ({ coursesById: omitKey(state.coursesById, courseId) })),
    }),
  });
}
