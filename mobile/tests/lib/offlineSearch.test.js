import { buildCourse, buildMaterial } from '../../../dev/fakes/fixtures';
import { searchCoursesOffline, searchMaterialsOffline } from '../../src/lib/offlineSearch';

const UNIVERSITY = {
  name: 'Zuma Valley University',
  formerName: 'Federal University, Zuma',
  aliases: ['ZVU'],
};

function buildCourseMaterial(id, courseFields) {
  const course = buildCourse({ id, formerCodes: [], ...courseFields });
  return buildMaterial({ id, course, title: course.title, sessionYear: '2020/2021' });
}

const ARTS = { facultyId: 'faculty-2', departmentId: 'department-2', level: 100 };
const MATERIALS = [
  buildMaterial({ id: 'exam' }),
  buildMaterial({ id: 'note', type: 'note', title: 'Trees and heaps', sessionYear: '2024/2025' }),
  buildCourseMaterial('csc101', { code: 'CSC 101', title: 'Computing', level: 100 }),
  buildCourseMaterial('yoruba', { code: 'YOR 130.1', title: 'Èdè Yorùbá', ...ARTS }),
  buildCourseMaterial('general', { code: 'GST 111', title: 'English', isGeneral: true, ...ARTS }),
];

function findIds(text, filters = {}) {
  return searchMaterialsOffline(MATERIALS, text, filters, UNIVERSITY).map(({ id }) => id);
}

describe('searchMaterialsOffline', () => {
  it.each([
    ['CSC 201', ['note', 'exam']],
    ['csc201', ['note', 'exam']],
    [' Csc-201 ', ['note', 'exam']],
    ['cmp 201', ['note', 'exam']],
    ['csc 2', ['note', 'exam']],
    ['data struc', ['note', 'exam']],
    ['heaps', ['note']],
    ['csc 201 past questions 2023', ['exam']],
    ['csc201 pq 2023/24', ['exam']],
    ['data structures past question and answer', ['exam']],
    ['ede yoruba', ['yoruba']],
    ['yor130.1', ['yoruba']],
    ['Zuma Valley University heaps', ['note']],
    ['heaps federal university zuma', ['note']],
    ['zvu heaps', ['note']],
    ['thermodynamics', []],
  ])('maps the query %j to the ids %j', (text, expectedIds) => {
    expect(findIds(text)).toEqual(expectedIds);
  });

  it.each([
    [{ faculty: 'faculty-1' }, ['note', 'exam', 'csc101', 'general']],
    [{ department: 'department-2' }, ['yoruba', 'general']],
    [{ level: 200 }, ['note', 'exam']],
    [{ course: 'CSC 101' }, ['csc101']],
    [{ type: 'note' }, ['note']],
  ])('applies the filter %j', (filters, expectedIds) => {
    expect(findIds('', filters)).toEqual(expectedIds);
  });
});

describe('searchCoursesOffline', () => {
  it('lists each matching course once', () => {
    const courses = searchCoursesOffline(MATERIALS, 'csc', {});

    expect(courses.map(({ code }) => code)).toEqual(['CSC 201', 'CSC 101']);
  });
});
