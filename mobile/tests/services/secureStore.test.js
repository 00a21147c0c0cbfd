import { secureStore } from '../../src/services/secureStore';

// Replaces only the native module, so that the library still validates keys and values.
const mockKeychain = new Map();
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getValueWithKeyAsync: async (key) => mockKeychain.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value, key, options) => mockKeychain.set(key, { value, options }),
  deleteValueWithKeyAsync: async (key) => mockKeychain.delete(key),
}));

describe('the secure store adapter', () => {
  beforeEach(() => secureStore.setItem('sessionToken', 'token-1'));

  it('reads a stored value', async () => {
    expect(await secureStore.getItem('sessionToken')).toBe('token-1');
  });

  it('reads null after a delete', async () => {
    await secureStore.deleteItem('sessionToken');

    expect(await secureStore.getItem('sessionToken')).toBeNull();
  });

  it('restricts the value to this device', () => {
    expect(mockKeychain.get('sessionToken').options).toEqual({
      keychainAccessible: 'thisDeviceOnly',
    });
  });
});
