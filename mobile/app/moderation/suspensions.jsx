export { SuspendedUsersScreen as default } from '../../src/screens/moderation/SuspendedUsersScreen';
