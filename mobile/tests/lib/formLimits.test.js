import openApi from '../../../server/openapi.json';
import * as formLimits from '../../src/lib/formLimits';

const LIMITS_BY_NAME = { ...formLimits };

function getFormSchema(path) {
  return openApi.paths[path].post.requestBody.content['multipart/form-data'].schema;
}

const SCHEMAS_BY_NAME = {
  ...openApi.components.schemas,
  MaterialForm: getFormSchema('/uploads'),
  AnswerKeyForm: getFormSchema('/answer-keys'),
};

it.each([
  ['MAX_COURSE_CODE_LENGTH', 'CourseCreate', 'code'],
  ['MAX_COURSE_CODE_LENGTH', 'CourseSuggestionCreate', 'courseCode'],
  ['MAX_PRICE_NAIRA', 'AnswerKeyForm', 'priceNaira'],
  ['MAX_PRICE_NAIRA', 'SubmissionUpdate', 'priceNaira'],
  ['MAX_REASON_LENGTH', 'DecisionReason', 'reason'],
  ['MAX_REASON_LENGTH', 'ReportCreate', 'reason'],
  ['MAX_REPLY_BODY_LENGTH', 'ReplyCreate', 'body'],
  ['MAX_REQUEST_BODY_LENGTH', 'RequestCreate', 'body'],
  ['MAX_TITLE_LENGTH', 'CourseCreate', 'title'],
  ['MAX_TITLE_LENGTH', 'CourseSuggestionCreate', 'title'],
  ['MAX_TITLE_LENGTH', 'MaterialForm', 'title'],
  ['MAX_TITLE_LENGTH', 'SubmissionUpdate', 'title'],
])('%s equals the limit of %s.%s in openapi.json', (limitName, schemaName, propertyName) => {
  const property = SCHEMAS_BY_NAME[schemaName].properties[propertyName];
  const { maxLength, maximum } = property.anyOf?.[0] ?? property;

  expect(LIMITS_BY_NAME).toHaveProperty(limitName, maxLength ?? maximum);
});
