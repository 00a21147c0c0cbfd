export { NewRequestScreen as default } from '../../src/screens/community/NewRequestScreen';
