export { EditProfileScreen as default } from '../../src/screens/profile/EditProfileScreen';
