import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createDeviceServices } from '../../src/services/createDeviceServices';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-enriched-html', () => ({}));

describe('createDeviceServices', () => {
  it('provides every service that the other tests fake', () => {
    const serviceNames = Object.keys(createDeviceServices());

    expect(serviceNames.sort()).toEqual(Object.keys(createFakeServices()).sort());
  });

  it.each(['getProducts', 'purchase', 'restore'])(
    'answers billing.%s with billing_unavailable',
    async (methodName) => {
      const result = await createDeviceServices().billing[methodName]();

      expect(result).toEqual({ status: 'error', code: 'billing_unavailable' });
    },
  );
});
