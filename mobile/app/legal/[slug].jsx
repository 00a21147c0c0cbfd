export { LegalScreen as default } from '../../src/screens/profile/LegalScreen';
