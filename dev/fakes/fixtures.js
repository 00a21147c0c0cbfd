// Response bodies in the shapes of the OpenAPI file. Each builder takes field overrides.

export function buildPage(items, fields) {
  return { items, nextCursor: null, ...fields };
}

export function buildCourse(fields) {
  return {
    id: 'course-1',
    code: 'CSC 201',
    formerCodes: ['CMP 201'],
    title: 'Data Structures',
    level: 200,
    departmentId: 'department-1',
    facultyId: 'faculty-1',
    isGeneral: false,
    semester: 'first',
    departmentName: 'Computer Science',
    materialCount: 1,
    ...fields,
  };
}

function buildSubmission(id, fields) {
  return {
    id,
    status: 'approved',
    rejectReason: null,
    createdAt: '2026-11-12T09:00:00Z',
    fileKey: `${fields?.id ?? id}.pdf`,
    sizeBytes: 2048,
    pageCount: 4,
    previewKey: null,
    previewSizeBytes: null,
  };
}

export function buildMaterial(fields) {
  return {
    ...buildSubmission('material-1', fields),
    courseId: 'course-1',
    course: buildCourse(),
    type: 'past_question',
    sessionYear: '2023/2024',
    title: 'Data Structures',
    thumbnailKey: null,
    uploaderId: 'user-2',
    uploaderName: 'Tunde Bakare',
    hasAnswerKey: Boolean(fields?.answerKey),
    textMatch: null,
    answerKey: null,
    solutions: [],
    courseMaterialCount: 1,
    courseSessionCount: 1,
    ...fields,
  };
}

export function buildAnswerKey(fields) {
  return {
    ...buildSubmission('key-1', fields),
    materialId: 'material-1',
    productId: `key_${'1'.repeat(32)}`,
    priceNaira: 500,
    sourceOfficial: true,
    material: buildMaterial({ hasAnswerKey: true }),
    isOnSale: true,
    ...fields,
  };
}

export function buildSolution(fields) {
  return {
    ...buildSubmission('solution-1', fields),
    materialId: 'material-1',
    requestId: null,
    course: buildCourse(),
    sessionYear: '2023/2024',
    thumbnailKey: null,
    authorId: 'user-3',
    authorName: 'Halima Yusuf',
    ...fields,
  };
}

export function buildUser(fields) {
  return {
    id: 'user-1',
    email: 'amaka@example.com',
    displayName: 'Amaka Obi',
    faculty: null,
    level: null,
    role: 'student',
    hasAcceptedTerms: true,
    isSuspended: false,
    createdAt: '2026-10-01T09:00:00Z',
    ...fields,
  };
}

export function buildUsage(fields) {
  return {
    remainingOpens: 11,
    remainingDownloads: 4,
    openLimit: 15,
    downloadLimit: 5,
    resetsAt: '2027-01-08T23:00:00Z',
    ...fields,
  };
}
