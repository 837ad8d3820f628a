import { Modal } from 'react-native';
import type { Studio } from '../../../support/studio';
import { failOnConsoleErrors } from '../../entry/support/failOnConsoleErrors';
import { loadEntry } from '../../entry/support/launchApp';
import { installNetworkControl, resetNetwork } from './networkSteps';
import { server, startRemoteServer, stopRemoteServer } from './remoteServer';

/** Filled in before each test. */
export const studio = {} as Studio;

/** iOS reports a modal's dismissal, and Jest's stand-in for it does not. */
function reportModalDismissals() {
  Modal.prototype.componentDidUpdate = function (previousProps) {
    if (previousProps.visible && !this.props.visible) {
      this.props.onDismiss?.();
    }
  };
}

export function setUpFlows() {
  beforeAll(async () => {
    const serverStart = startRemoteServer();
    installNetworkControl();
    loadEntry();
    reportModalDismissals();
    await serverStart;
  }, 600_000);

  beforeEach(async () => {
    resetNetwork();
    await server.setClockOffset(0);
    Object.assign(studio, await server.createStudio());
  });

  failOnConsoleErrors();
  afterAll(stopRemoteServer);
}
