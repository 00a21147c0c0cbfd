export { MyUploadsScreen as default } from '../../src/screens/upload/MyUploadsScreen';
