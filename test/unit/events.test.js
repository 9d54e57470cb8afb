import { configureApiClient } from '../../network/client';
import { subscribeToEvents } from '../../network/events';

let sockets;

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  globalThis.WebSocket = jest.fn((url) => {
    sockets.push({ url, send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  });
  configureApiClient({ baseUrl: 'https://api.example.com' });
});

test('the token is sent in the first message and not in the URL', () => {
  subscribeToEvents('token', jest.fn());

  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.example.com/events');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"token"}');
});

test.each([
  ['a lost connection reconnects', 1006, 2],
  ['a rejected token does not reconnect', 1008, 1]
])('%s', (_, code, expectedSocketCount) => {
  subscribeToEvents('token', jest.fn());

  sockets[0].onclose({ code });
  jest.runAllTimers();

  expect(sockets).toHaveLength(expectedSocketCount);
});

test('unsubscribing cancels a pending reconnection', () => {
  const unsubscribe = subscribeToEvents('token', jest.fn());
  sockets[0].onclose({ code: 1006 });

  unsubscribe();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
