import { authHeaders } from './ApiService';

export function openSocket(url, token) {
  const socket = new WebSocket(url, [], { headers: authHeaders(token) });
  const close = socket.close.bind(socket);
  // Android ignores `close` during the handshake, and the socket would then stay open with nobody listening.
  socket.close = () =>
    socket.readyState === WebSocket.CONNECTING ? socket.addEventListener('open', () => close()) : close();
  return socket;
}
