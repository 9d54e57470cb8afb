import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { act, configure, render, screen, userEvent } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { createAccount, sendHttpRequest, setGeneratorMode } from './server';
import { createTestServices } from './services';
import { App } from '../../App';
import { useDraftStore } from '../../hooks/useDraftStore';
import { useSessionStore } from '../../hooks/useSession';
import { apiClient } from '../../network/client';
import { createQueryClient, persistOptions } from '../../network/queryClient';

// Polling alone must be enough; test/browser covers the WebSocket.
jest.mock('../../network/events', () => ({ subscribeToEvents: () => () => {} }));

configure({ asyncUtilTimeout: 30_000 });

let interceptors;

function resetStores() {
  useSessionStore.setState(useSessionStore.getInitialState(), true);
  useDraftStore.setState(useDraftStore.getInitialState(), true);
}

beforeEach(async () => {
  // The server's responses arrive at any time, so React cannot expect every update inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  interceptors = new Map();
  resetStores();
  // Replaces the throttled write that the previous test's cache may still have pending.
  await persistQueryClientSave({ queryClient: createQueryClient(), ...persistOptions });
  await AsyncStorage.clear();
  await setGeneratorMode('success');
});

function createNetworkError(config) {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

/**
 * Routes the app's requests to `endpoint`, such as 'POST /uploads', through
 * `handle(config, sendToServer)`. Returns the function that removes the interceptor.
 */
export function interceptRequests(endpoint, handle) {
  interceptors.set(endpoint, handle);
  return () => interceptors.delete(endpoint);
}

/** Makes each request to `endpoint` fail before it reaches the server. */
export function failRequests(endpoint) {
  const handle = jest.fn((config) => Promise.reject(createNetworkError(config)));
  return { attempts: handle.mock.calls, restore: interceptRequests(endpoint, handle) };
}

/** Lets each request to `endpoint` reach the server, and loses its response. Returns the undo. */
export function dropResponses(endpoint) {
  return interceptRequests(endpoint, async (config, sendToServer) => {
    await sendToServer();
    throw createNetworkError(config);
  });
}

/** Holds each request to `endpoint` until the returned function is called. */
export function holdRequests(endpoint) {
  const { promise, resolve } = Promise.withResolvers();
  interceptRequests(endpoint, (_, sendToServer) => promise.then(sendToServer));
  return resolve;
}

/** Renders the whole app against the test server. */
export async function renderApp(services = createTestServices()) {
  apiClient.defaults.adapter = async (config) => {
    if (!services.connectivity.isOnline()) throw createNetworkError(config);
    const sendToServer = () => sendHttpRequest(config);
    const handle = interceptors.get(`${config.method.toUpperCase()} ${config.url}`);
    return handle ? handle(config, sendToServer) : sendToServer();
  };
  await render(<App apiUrl={process.env.TEST_API_URL} services={services} />);
  return { services };
}

/** Opens Home for a new account. `accountOptions` are those of `createAccount`. */
export async function renderSignedInApp(accountOptions) {
  const account = await createAccount(accountOptions);
  const services = createTestServices(account.token);
  useDraftStore.setState({ ownerId: account.id });
  await renderApp(services);
  await screen.findByRole('button', { name: /\d+ credits?$/ });
  return { account, services };
}

/** Discards everything in memory and starts the app again from what it has stored. */
export async function restartApp(services) {
  await screen.unmount();
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  resetStores();
  await AsyncStorage.multiSet(storedEntries);
  await renderApp(services);
}

export function setOnline(services, isOnline) {
  return act(() => services.connectivity.setOnline(isOnline));
}

/** Waits for an enabled control with the accessible `name`, and presses it. */
export async function press(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false, busy: false }));
}

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
