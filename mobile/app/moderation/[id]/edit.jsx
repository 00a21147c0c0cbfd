export { EditSubmissionScreen as default } from '../../../src/screens/moderation/EditSubmissionScreen';
