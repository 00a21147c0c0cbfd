export { SolutionUploadScreen as default } from '../../src/screens/upload/SolutionUploadScreen';
