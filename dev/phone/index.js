import { registerRootComponent } from 'expo';

import { AppRoot } from '../../mobile/src/AppRoot';
import { createDeviceServices } from '../../mobile/src/services/createDeviceServices';
import { DevControls } from '../DevControls';
import { createFakeBilling } from '../fakes/billing';

const deviceServices = createDeviceServices();
const services = { ...deviceServices, billing: createFakeBilling(deviceServices) };

registerRootComponent(function DevClientApp() {
  return (
    <>
      <AppRoot services={services} />
      <DevControls services={services} />
    </>
  );
});
