export { CourseScreen as default } from '../../src/screens/course/CourseScreen';
