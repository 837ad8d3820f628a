import { createBrowserDevice } from '../../src/device/browser/createBrowserDevice';
import { renderApp } from '../../web/renderApp';
import { DEV_STAND_INS } from '../app/standIns';
import { isWideDesktopWindow, renderFrames } from './frames';
import { reloadOnEdit } from './reloadOnEdit';

// The end-to-end tests build this entry too, without the flag.
const isDevServer = import.meta.env.IS_DEV_SERVER === true;

if (isDevServer && isWideDesktopWindow()) {
  renderFrames();
} else {
  renderApp({ ...createBrowserDevice(), ...DEV_STAND_INS });
  if (isDevServer) {
    reloadOnEdit();
  }
}
