/** @jest-environment ./test/app/entry/support/hermesEnvironment.cjs */
import { definePhoneTests } from './phoneTests';

definePhoneTests('ios');
