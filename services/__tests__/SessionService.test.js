import { hash } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { answerWith } from '../../jest/render';
import { keepDraft, useDraftStore } from '../../stores/chat/draftStore';
import { confirm, showToast, useOverlayStore } from '../../stores/overlayStore';
import { useSessionStore } from '../../stores/sessionStore';
import { useSignOutStore } from '../../stores/signOutStore';
import { api } from '../ApiService';
import { showError } from '../ErrorService';
import { queryClient } from '../QueryService';
import { SessionService, storeAccount } from '../SessionService';
import { tokenVault } from '../tokenVault';

function signIn(id) {
  answerWith({ 'GET /me': { id } });
  return SessionService.begin(`token of ${id}`);
}

beforeEach(() => signIn('ana'));

test.each([
  ['an answer', (call) => call.resolve({ id: 'ana' })],
  ['a lost connection', (call) => call.reject(new Error('No route'))],
])('%s that comes after sign-out does not reach the next member', async (_, end) => {
  const call = {};
  answerWith({ 'PATCH /me/profile': () => new Promise((resolve, reject) => Object.assign(call, { resolve, reject })) });
  const saving = api.patch('/me/profile', { bio: 'Hello' }).then(storeAccount, showError);
  await SessionService.signOut();
  await signIn('ben');

  end(call);
  await saving;
  expect(queryClient.getQueryData(['me'])).toEqual({ id: 'ben' });
  expect(useOverlayStore.getState().toast).toBeNull();
  expect(useSessionStore.getState().token).toBe('token of ben');
});

test('the end of a session takes its toast and its open question along', async () => {
  showToast('No connection', { label: 'Retry', onPress() {} });
  const answer = confirm({ title: 'Block Ben?' });
  await SessionService.signOut();
  expect(useOverlayStore.getState()).toEqual({ toast: null, dialog: null });
  expect(await answer).toBe(false);
});

test('deleting the account wipes the device, even if a 401 arrives first', async () => {
  keepDraft('chat', 'Private');
  answerWith({
    'GET /me': { status: 401, code: 'unauthorized' },
    'DELETE /me': () => api.get('/me').catch(() => ({})),
  });
  await SessionService.deleteAccount();
  expect(useDraftStore.getState().drafts).toEqual({});
});

test('a session outlives a restart, but not removing the app', async () => {
  await SessionService.restore();
  expect(useSessionStore.getState().token).toBe('token of ana');

  await AsyncStorage.clear();
  await SessionService.restore();
  expect([useSessionStore.getState().token, await tokenVault.read()]).toEqual([null, null]);
});

test('a sign-out that the server missed is reported at the next start, by the hash alone', async () => {
  answerWith({ 'POST /auth/revoke': () => Promise.reject(new Error('No route')) });
  await SessionService.signOut();
  expect(await tokenVault.read()).toBeNull();

  const calls = answerWith({ 'POST /auth/revoke': {} });
  await SessionService.restore();
  await waitFor(() => expect(useSignOutStore.getState().tokenHashes).toEqual([]));
  expect(calls.at(-1).body).toEqual({ tokenHash: hash('sha256', 'token of ana') });
  expect(JSON.stringify(calls)).not.toContain('token of ana');
});
