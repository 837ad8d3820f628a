// The entry of debug phone builds: the release entry, with its root replaced to take the stand-ins.
import '../../index';
import type { ReactNode } from 'react';
import { AppRegistry, Platform } from 'react-native';
import App from '../../App';
import { name as appName } from '../../app.json';
import { DEV_STAND_INS } from './standIns';

// Where the Android emulator and the iOS simulator reach `npm run dev`.
const DEV_SERVER_URL =
  Platform.OS === 'android' ? 'http://10.0.2.2:3000' : 'http://localhost:3000';

function DevRoot(): ReactNode {
  return (
    <App
      deviceOverrides={{ ...DEV_STAND_INS, defaultServerUrl: DEV_SERVER_URL }}
    />
  );
}

AppRegistry.registerComponent(appName, () => DevRoot);
