import { registerRootComponent } from 'expo';

import { AppRoot } from './src/AppRoot';
import { createDeviceServices } from './src/services/createDeviceServices';

const services = createDeviceServices();

registerRootComponent(function App() {
  return <AppRoot services={services} />;
});
