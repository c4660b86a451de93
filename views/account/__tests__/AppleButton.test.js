import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Apple from 'expo-apple-authentication';

import { answerWith, renderScreen } from '../../../jest/render';
import { queryClient } from '../../../services/QueryService';
import { tokenVault } from '../../../services/tokenVault';
import { SignInScreen } from '../SignInScreen';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID: () => 'fresh',
  digestStringAsync: async (algorithm, text) => `${algorithm} of ${text}`,
}));
jest.mock('expo-apple-authentication', () => {
  const { createElement } = require('react');
  return {
    ...jest.requireActual('expo-apple-authentication'),
    isAvailableAsync: jest.fn(),
    signInAsync: jest.fn(async () => ({ identityToken: 'proof', authorizationCode: 'code' })),
    AppleAuthenticationButton: (props) => createElement('AppleButton', { testID: 'apple', ...props }),
  };
});

async function open({ available, configured }) {
  Apple.isAvailableAsync.mockResolvedValue(available);
  const calls = answerWith({
    'GET /server': { appleSignIn: configured },
    'POST /auth/apple': { token: 'secret' },
    'GET /me': { id: 'robin' },
  });
  renderScreen(SignInScreen);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return calls;
}

test('Apple gets the hash of the nonce, and our server the nonce itself', async () => {
  const calls = await open({ available: true, configured: true });
  fireEvent.press(await screen.findByTestId('apple'));
  await waitFor(async () => expect(await tokenVault.read()).toBe('secret'));
  expect(Apple.signInAsync.mock.lastCall[0].nonce).toBe('SHA-256 of fresh');
  expect(calls.find(({ route }) => route === 'POST /auth/apple').body).toEqual({
    identityToken: 'proof',
    nonce: 'fresh',
    authorizationCode: 'code',
  });
});

test.each([
  { available: true, configured: false },
  { available: false, configured: true },
])('there is no Apple button with %o', async (situation) => {
  await open(situation);
  expect(screen.queryByTestId('apple')).toBeNull();
});
