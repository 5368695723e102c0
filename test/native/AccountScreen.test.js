import { Linking } from 'react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '../../src/services/api/apiError.js';
import {
  pressButton,
  pressControl,
  renderApp,
} from '../support/native/renderApp.js';
import { getWrongCode } from '../support/server/inbox.js';
import { createInProcessBackend } from '../support/server/inProcessBackend.js';
import { createServerContext } from '../support/server/serverContext.js';
import { createFinalizedProject } from '../support/storedProjects.js';

const EMAIL = 'ada@example.com';

const typeText = async (label, text) => {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
};

const renderAccount = async policy => {
  const context = createServerContext({ policy });
  const backend = createInProcessBackend(context);
  const app = await renderApp({
    routeName: 'Account',
    params: { projectId: undefined },
    project: createFinalizedProject({ name: 'Our house' }),
    services: { backend },
  });

  const requestCode = async (email = EMAIL) => {
    await typeText('Email', email);
    await pressButton('Send code');
    await screen.findByText('Check your email');
    return context.mailer.readCode(email);
  };
  const signIn = async email => {
    await typeText('6-digit code', await requestCode(email));
    await screen.findByText('Up to date');
  };
  const readSyncState = async () =>
    (await app.projectRepository.listRows())[0].syncState;
  return { context, backend, requestCode, signIn, readSyncState };
};

const confirmSignOut = async () => {
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await act(async () =>
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)),
  );
};

const advanceDeviceClock = durationMs => {
  const getNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getNow() + durationMs);
};

afterEach(() => Date.now.mockRestore?.());

test('a build with no server address says so', async () => {
  await renderApp({ routeName: 'Account' });
  expect(
    await screen.findByText(/built without a server address/),
  ).toBeOnTheScreen();
});

test('an invalid address gets an error', async () => {
  await renderAccount();
  await typeText('Email', 'ada@example');
  await pressButton('Send code');
  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);
});

test('an unreachable server gets an error, and the address stays', async () => {
  const { backend } = await renderAccount();
  backend.requestCode = () => Promise.reject(new ApiError());
  await typeText('Email', EMAIL);
  await pressButton('Send code');
  expect(screen.getByRole('alert')).toHaveTextContent(/cannot be reached/);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

test("signing in syncs the device's project", async () => {
  const { signIn, readSyncState } = await renderAccount();
  await signIn();
  expect(await readSyncState()).toBe('synced');
});

test('a pasted code may have spaces', async () => {
  const { requestCode } = await renderAccount();
  const code = await requestCode();
  await typeText('6-digit code', ` ${code.slice(0, 3)} ${code.slice(3)}\n`);
  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

test('a code from before a restart can be entered', async () => {
  const { backend, context } = await renderAccount();
  await backend.requestCode({ email: EMAIL });
  await typeText('Email', EMAIL);
  await pressButton('I already have a code');
  await typeText('6-digit code', context.mailer.readCode(EMAIL));
  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

test('a wrong code is cleared, and the tries left are shown', async () => {
  const { requestCode } = await renderAccount();
  await typeText('6-digit code', getWrongCode(await requestCode()));
  expect(await screen.findByRole('alert')).toHaveTextContent(/4 tries left/);
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('a new code can be sent after 30 seconds', async () => {
  const { context, requestCode } = await renderAccount();
  await requestCode();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
  advanceDeviceClock(30_000);
  await pressButton('Send a new code');
  await screen.findByText('A new code is on its way.');
  expect(context.mailer.listMails(EMAIL)).toHaveLength(2);
});

test('a lockout counts down, and then offers a new code', async () => {
  const { context, requestCode } = await renderAccount({ maxWrongCodes: 1 });
  await typeText('6-digit code', getWrongCode(await requestCode()));
  await screen.findByText(/^Try again in 1[45]:\d\d$/);
  advanceDeviceClock(context.policy.lockoutMs);
  expect(
    await screen.findByRole('button', { name: 'Send a new code' }),
  ).toBeEnabled();
});

test('the switch turns sync off', async () => {
  const { signIn } = await renderAccount();
  await signIn();
  await pressControl('switch', /Sync is on/);
  expect(
    await screen.findByRole('switch', { name: /Sync is off/ }),
  ).not.toBeChecked();
});

test('a 401 asks for a new sign-in with the same address', async () => {
  const { backend, signIn } = await renderAccount();
  await signIn();
  backend.sync = () => Promise.reject(new ApiError({ status: 401 }));
  await pressButton('Sync now');
  await screen.findByText('Sign in again');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

test("another account's project is uploaded when the user adds it", async () => {
  const { backend, signIn } = await renderAccount();
  await signIn();
  await confirmSignOut();
  await signIn('bola@example.com');
  const sync = jest.spyOn(backend, 'sync');
  await pressButton('Review');
  await pressButton('Add');
  await screen.findByText('Up to date');
  expect(sync.mock.calls[0][1].pushes).toMatchObject([
    { document: { name: 'Our house' } },
  ]);
});

test('deleting the account keeps its project as a local one', async () => {
  const { signIn, readSyncState } = await renderAccount();
  await signIn();
  await pressButton('Delete account and cloud data');
  await pressButton('Delete account');
  await screen.findByText(/^Account deleted/);
  expect(await readSyncState()).toBe('local');
});

test("the privacy link opens the server's page", async () => {
  Linking.openURL.mockResolvedValue();
  await renderAccount();
  await pressButton('Privacy policy');
  expect(Linking.openURL).toHaveBeenCalledWith('https://lintel.test/privacy');
});
