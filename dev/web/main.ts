import { createBrowserDevice } from '../../src/device/browser/createBrowserDevice';
import { renderApp } from '../../web/renderApp';
import { DEV_STAND_INS } from '../app/standIns';

renderApp({ ...createBrowserDevice(), ...DEV_STAND_INS });
