export { StudiesScreen as default } from '../../src/screens/welcome/StudiesScreen';
