export { BlockedUsersScreen as default } from '../../src/screens/community/BlockedUsersScreen';
