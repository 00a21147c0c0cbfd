export { MaterialUploadScreen as default } from '../../src/screens/upload/MaterialUploadScreen';
