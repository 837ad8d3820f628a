import type { Device } from '../../src/shared/device/device';
import { createLocalPushGateway } from './localPushGateway';

/** What the dev entries, for phone and browser, hand to the app. */
export const DEV_STAND_INS: Partial<Device> = {
  pushGateway: createLocalPushGateway(),
};
