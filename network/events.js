import { resolveApiUrl } from './client';

const RECONNECT_DELAY_MS = 5000;
const CLOSE_CODE_TOKEN_REJECTED = 1008;

/** Calls `onEvent({ type, id })` for each server event. Returns the unsubscribe function. */
export function subscribeToEvents(token, onEvent) {
  let socket;
  let reconnectTimer;

  function connect() {
    socket = new WebSocket(resolveApiUrl('/events').replace(/^http/, 'ws'));
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => onEvent(JSON.parse(data));
    socket.onclose = ({ code }) => {
      if (code === CLOSE_CODE_TOKEN_REJECTED) return;
      reconnectTimer = setTimeout(connect, RECONNECT_DELAY_MS);
    };
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
