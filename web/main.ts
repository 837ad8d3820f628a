import './loadFont';
import { createBrowserDevice } from '../src/device/browser/createBrowserDevice';
import { renderApp } from './renderApp';

renderApp(createBrowserDevice());
