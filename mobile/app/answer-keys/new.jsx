export { AnswerKeyUploadScreen as default } from '../../src/screens/upload/AnswerKeyUploadScreen';
