import { saveThumbnail } from './savedDocuments';

/** Saves a `GET /courses/{id}` response on the device, with its thumbnails. */
export async function pinCourse(dependencies, course) {
  dependencies.stores.pinnedCourses.getState().saveCourse(course);
  for (const { thumbnailKey } of course.materials) {
    await saveThumbnail(dependencies, thumbnailKey);
  }
}

export async function pinCourseById(dependencies, courseId) {
  pinCourse(dependencies, await dependencies.api.getCourse(courseId));
}
