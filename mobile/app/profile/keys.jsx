export { OwnedKeysScreen as default } from '../../src/screens/profile/OwnedKeysScreen';
