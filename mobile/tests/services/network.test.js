import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { createNetwork } from '../../src/services/network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

function createNetworkWithState(initialState) {
  getNetworkStateAsync.mockResolvedValue(initialState);
  const network = createNetwork();
  return { network, emitState: addNetworkStateListener.mock.lastCall[0] };
}

describe('the network adapter', () => {
  it('is online until the first state arrives', () => {
    const { network } = createNetworkWithState({ isConnected: false });

    expect(network.getIsOnline()).toBe(true);
  });

  it('is offline at launch in airplane mode', async () => {
    const { network } = createNetworkWithState({ isConnected: false });

    await jest.advanceTimersByTimeAsync(0);

    expect(network.getIsOnline()).toBe(false);
  });

  it('notifies subscribers of a lost connection', () => {
    const { network, emitState } = createNetworkWithState({ isConnected: true });
    const listener = jest.fn();
    network.subscribe(listener);

    emitState({ isConnected: false });

    expect(listener).toHaveBeenCalledWith(false, true);
  });

  it('ignores an initial state that arrives after an event', async () => {
    const { network, emitState } = createNetworkWithState({ isConnected: false });

    emitState({ isConnected: true });
    await jest.advanceTimersByTimeAsync(0);

    expect(network.getIsOnline()).toBe(true);
  });
});
