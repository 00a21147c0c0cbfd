import { Linking } from 'react-native';

import { openDeepLink } from '../../src/services/deepLinks';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'pastwise' } },
}));

describe('openDeepLink', () => {
  it("opens the route and its query through the app's scheme", async () => {
    await openDeepLink('/reader/material/material-1?page=4');

    expect(Linking.openURL).toHaveBeenCalledWith('pastwise:///reader/material/material-1?page=4');
  });
});
