export { ThreadScreen as default } from '../../src/screens/community/ThreadScreen';
