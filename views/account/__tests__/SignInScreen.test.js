import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { answerWith, renderScreen } from '../../../jest/render';
import { tokenVault } from '../../../services/tokenVault';
import { SignInScreen } from '../SignInScreen';

test('a wrong code keeps what was typed, and the right one puts the token in the secure store', async () => {
  const calls = answerWith({
    'GET /server': { name: 'Sunward' },
    'POST /auth/email-code': {},
    'POST /auth/verify': ({ code }) =>
      code === '123456' ? { token: 'secret' } : { status: 400, code: 'invalid', fields: { code: 'Wrong code.' } },
    'GET /me': { id: 'robin', gate: 'setup' },
  });
  renderScreen(SignInScreen);

  fireEvent.changeText(screen.getByLabelText('Email'), ' Robin@Example.com ');
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
  fireEvent.changeText(await screen.findByLabelText('Code'), '000000');
  expect(calls.find(({ route }) => route === 'POST /auth/email-code').body).toEqual({ email: 'robin@example.com' });

  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByText('Wrong code.');
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('000000');

  fireEvent.changeText(screen.getByLabelText('Code'), '123 456');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await waitFor(async () => expect(await tokenVault.read()).toBe('secret'));
});
