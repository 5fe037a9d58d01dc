import { Linking, Platform } from 'react-native';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';

import { signInWithAppleToken } from '@home-equipment/data/api/apple-sign-in';
import { signInWithLink } from '@home-equipment/data/api/auth';

import InterfaceProvider from '@app/components/InterfaceProvider';
import { answerQuestion } from '@app/components/test/prompts';

import {
  FakeServer,
  renderWithData,
  sessionOn,
} from '../../../test/data/renderWithData';
import { phone } from '../../../test/phone';

import { SignInFlow } from '.';
import { appLink, readAppLink } from './appLink';
import { serverAddress } from './serverAddress';

const WAIT = { timeout: 20_000 };
const OTHER = 'https://other.test';

async function openSignIn() {
  const server = new FakeServer();
  server.on(signInWithLink, () => sessionOn(server));
  server.on(signInWithAppleToken, () => sessionOn(server));
  const { store } = await renderWithData(SignInFlow, {
    server,
    signedOut: true,
    wrapper: InterfaceProvider,
  });
  const signedIn = () =>
    waitFor(() => expect(phone.secrets.size).toBe(1), WAIT);
  return { server, store, signedIn };
}

const openLink = link =>
  act(async () =>
    jest
      .mocked(Linking.addEventListener)
      .mock.calls.forEach(([, listener]) =>
        listener({ url: appLink(link, 'ios') }),
      ),
  );

beforeEach(() => {
  jest.mocked(Linking.addEventListener).mockClear();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
});

test("a link from the app's own server signs in without a question", async () => {
  const { server, signedIn } = await openSignIn();
  await openLink({ server: 'http://server.test', token: 'a-b_c' });
  await signedIn();
  expect(server.callsTo(signInWithLink)[0].body.token).toBe('a-b_c');
});

test('a link to another server is followed only if the user agrees', async () => {
  const { server, store, signedIn } = await openSignIn();
  await openLink({ server: OTHER, token: 'secret' });
  expect((await answerQuestion('Cancel')).message).toContain(OTHER);
  expect(server.calls).toEqual([]);

  await openLink({ server: OTHER });
  await answerQuestion('Use server');
  await screen.findByDisplayValue(OTHER, {}, WAIT);

  const sending = jest.spyOn(axios, 'request');
  await openLink({ server: 'https://third.test', token: 'secret' });
  await answerQuestion('Use server');
  await signedIn();
  expect(sending.mock.calls[0][0].url).toMatch(/^https:\/\/third.test\//);
  expect(store.getState().preferences.serverUrl).toBe('https://third.test');
});

test("Apple's button signs in, and passes on what revokes that later", async () => {
  const { server, signedIn } = await openSignIn();
  fireEvent.changeText(screen.getByLabelText('Server address'), OTHER);
  phone.appleAccount = { identityToken: 'jwt' };
  await fireEvent.press(screen.getByLabelText('Sign in with Apple'));
  await signedIn();
  expect(server.callsTo(signInWithAppleToken)[0].body).toMatchObject({
    identityToken: 'jwt',
    authorizationCode: 'code',
  });
});

test('a link names a bare origin, or no server', () => {
  expect(readAppLink('homeequipment://sign-in#token=abc')).toEqual({
    token: 'abc',
  });
  for (const server of [
    'https://ours.test@other.test',
    'file:///',
    `${OTHER} is safe`,
  ])
    expect(readAppLink(appLink({ server, token: 'abc' }, 'ios'))).toBeNull();
});

test.each([
  ['ios', 'http://192.168.1.5:4280', true],
  ['ios', 'http://example.com', false],
  ['android', 'http://192.168.1.5:4280', false],
  ['android', 'http://nas.local:4280', true],
  ['android', 'https://192.168.1.5', true],
] as const)(
  'a release build on %s can reach %s: %s',
  (system, address, can) => {
    const replaced = [
      jest.replaceProperty(Platform, 'OS', system),
      jest.replaceProperty(globalThis as never, '__DEV__', false as never),
    ];
    const { success } = serverAddress.safeParse(address);
    replaced.forEach(one => one.restore());
    expect(success).toBe(can);
  },
);

test.each([
  [30, false],
  [31, true],
])('Android API level %i finds a .local name: %s', (level, finds) => {
  const system = jest.replaceProperty(Platform, 'OS', 'android');
  const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);
  const { success } = serverAddress.safeParse('https://nas.local:4280');
  system.restore();
  version.mockRestore();
  expect(success).toBe(finds);
});
