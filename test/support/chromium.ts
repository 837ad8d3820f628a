import type {
  BrowserContext,
  BrowserContextOptions,
  LaunchOptions,
} from '@playwright/test';
import which from 'which';
import type { Session } from '../../domain/schemas/auth';

/** Prefers the headless shell, which opens a page in a fraction of the time. */
function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ||
    ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']
      .map(name => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!path) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return path;
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    // SwiftShader provides the WebGL that Skia needs on a machine with no GPU.
    args: [
      '--disable-quic',
      '--disable-sync',
      '--disable-gpu-compositing',
      '--enable-unsafe-swiftshader',
    ],
  };
}

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
} satisfies BrowserContextOptions;

export const TABLET = {
  ...PHONE,
  viewport: { width: 1180, height: 820 },
} satisfies BrowserContextOptions;

export const DESKTOP = {
  ...TABLET,
  hasTouch: false,
  isMobile: false,
} satisfies BrowserContextOptions;

/** Makes the first page of `context` start signed in. Signing out afterwards still works. */
export async function storeSession(
  context: BrowserContext,
  serverUrl: string,
  session: Session,
): Promise<void> {
  await context.addInitScript(
    account => {
      if (
        location.origin === account.serverUrl &&
        !localStorage.getItem('test.sessionStored')
      ) {
        localStorage.setItem('test.sessionStored', 'true');
        localStorage.setItem('circletake.session', JSON.stringify(account));
      }
    },
    { ...session, serverUrl },
  );
}
