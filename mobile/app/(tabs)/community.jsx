export { CommunityScreen as default } from '../../src/screens/community/CommunityScreen';
