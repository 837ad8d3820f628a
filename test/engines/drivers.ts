import { withTimeout } from 'es-toolkit';
import { Builder, type WebDriver } from 'selenium-webdriver';
import { DriverService } from 'selenium-webdriver/remote/index.js';
import which from 'which';

/** A driver never answers while its page hangs, which must not block the teardown. */
export const TEARDOWN_TIMEOUT_MS = 20_000;

export const ENGINES = {
  // An automated WebKit session is a private one.
  WebKit: {
    driverName: 'WebKitWebDriver',
    capabilities: { browserName: 'MiniBrowser' },
    environment: {
      LIBGL_ALWAYS_SOFTWARE: '1',
      WEBKIT_GST_DISABLE_GL_SINK: '1',
      WEBKIT_SKIA_ENABLE_CPU_RENDERING: '1',
    },
  },
  Firefox: {
    driverName: 'geckodriver',
    capabilities: {
      browserName: 'firefox',
      'moz:firefoxOptions': {
        args: ['-headless'],
        prefs: {
          'ui.prefersReducedMotion': 1,
          'dom.ipc.processPrelaunch.enabled': false,
          'fission.autostart': false,
        },
      },
    },
    environment: {},
  },
};

/** Starts the engine's driver and browser, and stops both when `runSession` settles. */
export async function runWithDriver(
  engineName: keyof typeof ENGINES,
  runSession: (driver: WebDriver) => Promise<void>,
) {
  const { driverName, capabilities, environment } = ENGINES[engineName];
  const service = new DriverService.Builder(await which(driverName))
    .setLoopback(true)
    .setEnvironment({ ...process.env, ...environment })
    .build();
  try {
    const driver = await new Builder()
      .usingServer(await service.start())
      .withCapabilities(capabilities)
      .build();
    await runSession(driver).finally(() =>
      withTimeout(() => driver.quit(), TEARDOWN_TIMEOUT_MS),
    );
  } finally {
    await service.kill();
  }
}
