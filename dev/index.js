import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createBrowserServices } from './browser/createBrowserServices';
import { DevControls } from './DevControls';
import { AppRoot } from '../mobile/src/AppRoot';

const services = createBrowserServices();

registerRootComponent(function PreviewApp() {
  return (
    <>
      <AppRoot services={services} />
      <DevControls services={services} />
    </>
  );
});
