// Metro loads a named import only when it is first used, so side effects need bare imports.
import './src/device/phone/polyfills';
import './src/device/phone/notifications';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { registerUploadService } from './src/device/phone/files/uploadActivity';

registerUploadService();
AppRegistry.registerComponent(appName, () => App);
