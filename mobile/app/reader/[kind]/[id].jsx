export { ReaderScreen as default } from '../../../src/screens/reader/ReaderScreen';
