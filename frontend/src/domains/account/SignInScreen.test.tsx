import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { currentAccount, useAccount } from '@/services/account';
import { anAccount, aUser } from '@/testing/fixtures';
import { Providers } from '@/testing/render';
import { noNetwork, problem, standInServer } from '@/testing/server';
import { SignInScreen } from './SignInScreen';

jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));

function open(server = 'https://audit.test') {
  useAccount.setState({ account: null, server, expiredEmail: null });
  render(<SignInScreen />, { wrapper: Providers });
}

function submit(email = ' Rep@Test.example ', password = 'a long password') {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('each field names its own mistake, and nothing is sent', () => {
  const requests = standInServer({});
  open('');
  submit('rep', '');
  expect(screen.getByText('Enter an email address.')).toBeVisible();
  expect(screen.getByText('Enter your password.')).toBeVisible();
  expect(screen.getByText(/Enter an address such as/)).toBeVisible();
  expect(requests).toEqual([]);
});

test('signs in at the address that was typed, and binds the tokens to it', async () => {
  const requests = standInServer({ 'POST /auth/login': () => anAccount() });
  open();
  fireEvent.press(screen.getByRole('button', { name: /Change server/ }));
  fireEvent.changeText(screen.getByLabelText('Server address'), 'brand.test/app');
  submit();
  await waitFor(() => expect(currentAccount()?.server).toBe('https://brand.test'));
  expect(requests[0].baseURL).toBe('https://brand.test');
  expect(JSON.parse(requests[0].data).email).toBe('rep@test.example');
});

test.each([
  ['no network', noNetwork, "Can't reach the server"],
  ['a Wi-Fi login page', () => '<html>Welcome</html>', "Can't reach the server"],
  [
    'a wrong password',
    () => problem(401, 'The email or password is wrong.'),
    'The email or password is wrong.',
  ],
  ['an administrator', () => anAccount({ user: aUser({ role: 'admin' }) }), /work in the console/],
])('%s stays on sign-in, with the reason and what was typed', async (_, answer, message) => {
  standInServer({ 'POST /auth/login': answer });
  open();
  submit();
  expect(await screen.findByText(message)).toBeVisible();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('a long password');
  expect(currentAccount()).toBeNull();
});
