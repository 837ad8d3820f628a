// The entry of `npm run screens`: the dev entry, plus the stand-in that the test has selected.
import { DEV_STAND_INS } from '../../../dev/app/standIns';
import { createBrowserDevice } from '../../../src/device/browser/createBrowserDevice';
import { renderApp } from '../../../web/renderApp';
import { STAND_INS } from './standIns';

renderApp({
  ...createBrowserDevice(),
  ...DEV_STAND_INS,
  ...STAND_INS[globalThis.standInName],
});
