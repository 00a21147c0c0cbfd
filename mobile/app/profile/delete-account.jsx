export { DeleteAccountScreen as default } from '../../src/screens/profile/DeleteAccountScreen';
