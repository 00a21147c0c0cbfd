import nativeModule from 'expo-screen-capture/build/ExpoScreenCapture';

import { screenCapture } from '../../src/services/screenCapture';

jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  preventScreenCapture: jest.fn(),
  allowScreenCapture: jest.fn(),
}));

describe('screenCapture', () => {
  it('blocks capture until the last tag is allowed', async () => {
    await screenCapture.preventCapture('top');
    await screenCapture.preventCapture('bottom');
    expect(nativeModule.preventScreenCapture).toHaveBeenCalled();

    await screenCapture.allowCapture('top');
    expect(nativeModule.allowScreenCapture).not.toHaveBeenCalled();
    await screenCapture.allowCapture('bottom');

    expect(nativeModule.allowScreenCapture).toHaveBeenCalledTimes(1);
  });
});
