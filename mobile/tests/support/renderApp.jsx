import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { launchDependencies, relaunchDependencies } from './dependencies';
import { AppProviders } from '../../src/AppProviders';

/** Advances the fake clock, and renders what that causes. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders the real routes at `initialUrl`, past the welcome screen, and returns the dependencies.
 * Pass `dependencies` that a test prepared, or the options of `launchDependencies`.
 */
export async function renderApp(initialUrl, { hasSeenWelcome = true, ...options } = {}) {
  const dependencies = options.dependencies ?? (await launchDependencies(options));
  dependencies.stores.prefs.getState().updatePrefs({ hasSeenWelcome });
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders dependencies={dependencies}>{children}</AppProviders>,
  });
  await advanceTime();
  return dependencies;
}

/** Unmounts the app, and renders a new launch on the same device with the `api` overrides. */
export async function relaunchApp(dependencies, initialUrl, api) {
  screen.unmount();
  return renderApp(initialUrl, { dependencies: await relaunchDependencies(dependencies, { api }) });
}

export async function setIsOnline({ services }, isOnline) {
  await act(async () => services.network.setIsOnline(isOnline));
  await advanceTime();
}

export async function emitAppState(appState) {
  const calls = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  await act(async () => calls.forEach(([, listener]) => listener(appState)));
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

/** Opens a `Select` or `SelectChip`, and chooses an option. */
export async function selectOption(label, optionName) {
  await pressControl(label);
  await pressControl(optionName, 'radio');
}
