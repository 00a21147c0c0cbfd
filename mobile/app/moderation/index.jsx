export { QueueScreen as default } from '../../src/screens/moderation/QueueScreen';
