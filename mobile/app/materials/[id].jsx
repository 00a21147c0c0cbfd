export { MaterialScreen as default } from '../../src/screens/material/MaterialScreen';
