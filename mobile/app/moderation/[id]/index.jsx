export { ReviewScreen as default } from '../../../src/screens/moderation/ReviewScreen';
