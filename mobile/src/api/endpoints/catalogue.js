import { encodePath } from '../encodePath';

/** @typedef {import('../schema').components['schemas']} Schemas */
/** @typedef {import('../schema').operations} Operations */

export function createCatalogueEndpoints(sendRequest) {
  return {
    /** @returns {Promise<Schemas['UniversityResponse']>} */
    getUniversity: () => sendRequest('GET', '/university'),

    /** @returns {Promise<Schemas['FacultyPage']>} */
    listFaculties: () => sendRequest('GET', '/faculties'),

    /**
     * @param {Operations['list_courses']['parameters']['query']} params
     * @returns {Promise<Schemas['Page_CourseResponse_']>}
     */
    listCourses: (params, signal) => sendRequest('GET', '/courses', { params, signal }),

    /** @returns {Promise<Schemas['CourseDetailResponse']>} */
    getCourse: (courseId) => sendRequest('GET', encodePath`/courses/${courseId}`),

    /**
     * @param {Operations['list_materials']['parameters']['query']} params
     * @returns {Promise<Schemas['MaterialSearchPage']>}
     */
    listMaterials: (params, signal) => sendRequest('GET', '/materials', { params, signal }),

    /** @returns {Promise<Schemas['MaterialDetailResponse']>} */
    getMaterial: (materialId) => sendRequest('GET', encodePath`/materials/${materialId}`),

    /** @returns {Promise<Schemas['SolutionResponse']>} */
    getSolution: (solutionId) => sendRequest('GET', encodePath`/solutions/${solutionId}`),

    /** @returns {Promise<Schemas['AnswerKeyDetailResponse']>} */
    getAnswerKey: (answerKeyId) => sendRequest('GET', encodePath`/answer-keys/${answerKeyId}`),
  };
}
