import { emitNetworkState } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { attachLocalSubscriptions } from '../../../dev/app/localSubscriptions';
import { App } from '../../App';
import { i18n } from '../../src/i18n';
import { createNativeServices } from '../../src/platform/native/services';

export * from '../../../dev/api/accounts';

export const SERVER_URL = process.env.TEST_SERVER_URL;

export const services = attachLocalSubscriptions(createNativeServices(SERVER_URL));

const onlineFetch = globalThis.fetch;

beforeEach(async () => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  globalThis.fetch = onlineFetch;
  onlineManager.setOnline(true);
  await i18n.changeLanguage('en');
  await Promise.all([services.credentialStore.clear(), services.cacheStorage.clear(), services.deviceStorage.clear()]);
});

/** Renders the app with its native services against the real server, signed in as `account` if one is given. */
export async function launchApp({ account, url = null, ...serviceOverrides } = {}) {
  if (account) {
    await services.credentialStore.save({ userId: account.user.id, role: account.user.role, token: account.token });
  }
  Linking.getInitialURL.mockResolvedValue(url);
  await renderAsync(
    <GestureHandlerRootView>
      <App services={{ ...services, ...serviceOverrides }} />
    </GestureHandlerRootView>,
  );
}

export function quitApp() {
  return screen.unmountAsync();
}

export async function returnToForeground() {
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
}

/** Returns every stored entry of the read cache as one string. */
export async function readStoredCache() {
  const keys = await services.cacheStorage.getAllKeys();
  return (await Promise.all(keys.map((key) => services.cacheStorage.getItem(key)))).join();
}

/** While it is enabled, the test's own API clients cannot reach the server either. */
export async function setAirplaneMode(isEnabled) {
  globalThis.fetch = isEnabled ? () => Promise.reject(new TypeError('Network request failed')) : onlineFetch;
  await act(async () => emitNetworkState({ isConnected: !isEnabled }));
}

export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillFields(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    const input = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(input, value));
  }
}
