/** @jest-environment ./test/app/entry/support/hermesEnvironment.cjs */
import './support/selectAndroidFiles';
import { definePhoneTests } from './phoneTests';

definePhoneTests('android');
