export { CollectionScreen as default } from '../../src/screens/collections/CollectionScreen';
