import { randomUUID } from 'node:crypto';
import { NavigationContext, StackActions } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { PROTOCOL } from '../../../domain/protocol';
import { SignInFlow } from '../../../src/features/auth/screens/SignInFlow';
import { VerifyLinkScreen } from '../../../src/features/auth/screens/VerifyLinkScreen';
import { createTestDevice, renderInShell } from '../support/renderInShell';

const STUDIO_URL = 'https://studio.example.org';
const EMAIL = 'mika@example.com';
const REPLIES = {
  '/health': { service: 'circletake', protocol: PROTOCOL },
  '/auth/email-link': {},
  '/auth/verify': {
    accessToken: 'access',
    refreshToken: 'refresh',
    mediaGrant: 'grant',
    user: {
      id: randomUUID(),
      email: EMAIL,
      displayName: 'Mika Kim',
      avatarUrl: null,
      hasPassword: true,
      createdAt: new Date().toISOString(),
    },
  },
};

// React Query's cache timers would keep the process alive.
jest.useFakeTimers();

let requests: { url: string; body?: object }[];

beforeEach(() => {
  requests = [];
  axios.defaults.adapter = async config => {
    requests.push({
      url: config.baseURL + config.url,
      body: config.data && JSON.parse(config.data),
    });
    if (config.baseURL !== STUDIO_URL) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return {
      status: 200,
      statusText: 'OK',
      headers: {},
      config,
      data: REPLIES[config.url],
    };
  };
});

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function submitServerAddress(address: string) {
  await pressButton(/server/i);
  fireEvent.changeText(await screen.findByLabelText('Server address'), address);
  await pressButton('Connect');
}

async function requestSignInLink() {
  fireEvent.changeText(await screen.findByLabelText('Email'), EMAIL);
  await pressButton('Email me a sign-in link');
  await screen.findByText('Check your email');
}

describe('SignInFlow', () => {
  test('a build with no server asks for one, and then uses it', async () => {
    await renderInShell(
      <SignInFlow />,
      createTestDevice({ defaultServerUrl: '' }),
    );
    await submitServerAddress('Studio.example.org/app');
    await requestSignInLink();
    expect(requests.map(({ url }) => url)).toEqual([
      `${STUDIO_URL}/health`,
      `${STUDIO_URL}/auth/email-link`,
    ]);
  });

  test('an address where no server answers is refused', async () => {
    await renderInShell(<SignInFlow />);
    await submitServerAddress('typo.example.org');
    expect(
      await screen.findByText(/No Circletake server answers/),
    ).toBeOnTheScreen();
  });

  test("a link requested from a share carries the share's token", async () => {
    await renderInShell(
      <SignInFlow serverUrl={STUDIO_URL} shareToken="share-1" />,
    );
    await requestSignInLink();
    expect(requests).toEqual([
      {
        url: `${STUDIO_URL}/auth/email-link`,
        body: { email: EMAIL, share: 'share-1' },
      },
    ]);
  });

  test('the fields are marked for password managers', async () => {
    await renderInShell(<SignInFlow />);
    expect(screen.getByLabelText('Email')).toHaveProp(
      'autoComplete',
      'username',
    );
    expect(screen.getByLabelText('Password')).toHaveProp(
      'autoComplete',
      'current-password',
    );
  });
});

describe('VerifyLinkScreen', () => {
  async function openLink(params) {
    const navigation = { dispatch: jest.fn() };
    await renderInShell(
      <NavigationContext value={navigation}>
        <VerifyLinkScreen route={{ params }} />
      </NavigationContext>,
    );
    return navigation;
  }

  test("names the link's server, and sends nothing before it is confirmed", async () => {
    await openLink({ token: 'token-1', server: STUDIO_URL });
    expect(
      screen.getByRole('button', { name: 'Sign in to studio.example.org' }),
    ).toBeOnTheScreen();
    expect(
      screen.getByText(/only if that is your team's server/),
    ).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  test('returns to the share that asked for the link', async () => {
    const navigation = await openLink({
      token: 'token-1',
      server: STUDIO_URL,
      share: 'share-1',
    });
    await pressButton('Sign in to studio.example.org');
    await waitFor(() =>
      expect(navigation.dispatch).toHaveBeenCalledWith(
        StackActions.popTo('SharedLink', {
          token: 'share-1',
          server: STUDIO_URL,
        }),
      ),
    );
  });

  test('a link with no token says that it is incomplete', async () => {
    await openLink(undefined);
    expect(screen.getByText('This link is incomplete')).toBeOnTheScreen();
  });
});
