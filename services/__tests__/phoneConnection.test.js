import { focusManager } from '@tanstack/react-query';
import * as SecureStore from 'expo-secure-store';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import PhoneWebSocket from 'react-native/Libraries/WebSocket/WebSocket';

import { moveApp } from '../../jest/device';
import { answerWith } from '../../jest/render';
import { useSessionStore } from '../../stores/sessionStore';
import { api } from '../ApiService';
import { watchConnection } from '../ConnectionService';
import { SocketService } from '../SocketService';
import { tokenVault } from '../tokenVault';

// React Native's own WebSocket runs here, over a mock of its native half.
const { connect, send, close } = NativeModules.WebSocketModule;
const finishHandshake = () => DeviceEventEmitter.emit('websocketOpen', { id: connect.mock.lastCall[3] });

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  global.WebSocket = PhoneWebSocket;
  useSessionStore.setState({ token: 'secret' });
  answerWith({ 'GET /health': {} });
});

test('the handshake carries the token in a header, and never in the address', () => {
  SocketService.start()();
  const [address, , { headers }] = connect.mock.lastCall;
  expect(address).toMatch(/^ws:\/\/[^?]+\/socket$/);
  expect(headers).toEqual({ Authorization: 'Bearer secret' });
});

test('a socket that is given up during its handshake is closed once it opens', () => {
  SocketService.start()();
  expect(close).not.toHaveBeenCalled();
  finishHandshake();
  expect(close).toHaveBeenCalledTimes(1);
});

test('coming back from the background refreshes, and replaces a socket that died meanwhile', async () => {
  const stops = [watchConnection(), SocketService.start()];
  finishHandshake();
  DeviceEventEmitter.emit('websocketMessage', { id: connect.mock.lastCall[3], type: 'text', data: '{"event":"pong"}' });
  await moveApp('background');
  expect(focusManager.isFocused()).toBe(false);

  send.mockClear();
  await moveApp('active');
  expect(focusManager.isFocused()).toBe(true);
  expect(JSON.parse(send.mock.lastCall[0]).event).toBe('ping');
  jest.advanceTimersByTime(11_000);
  expect(connect).toHaveBeenCalledTimes(2);
  stops.forEach((stop) => stop());
});

test('an answer whose body never settles, as on Android when it is cut off, ends as a timeout', async () => {
  global.fetch = async () => ({ status: 200, text: () => new Promise(() => {}) });
  const outcome = api.get('/feed').catch((error) => error);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await outcome).toMatchObject({ code: 'timeout', temporary: true });
});

test('a keystore that cannot be read asks for a sign-in instead of stopping the start', async () => {
  jest.spyOn(SecureStore, 'getItemAsync').mockRejectedValueOnce(new Error('Could not decrypt the value'));
  expect(await tokenVault.read()).toBeNull();
});
