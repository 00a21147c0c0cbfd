export { SplitReaderScreen as default } from '../src/screens/reader/SplitReaderScreen';
