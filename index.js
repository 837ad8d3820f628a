import './src/device/phone/polyfills';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { registerUploadService } from './src/device/phone/files/uploadActivity';

registerUploadService();
AppRegistry.registerComponent(appName, () => App);
