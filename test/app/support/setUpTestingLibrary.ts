import { configure } from '@testing-library/react-native/pure';

// The default is 1 s, and with a cold cache a render can spend longer compiling a lazy import.
configure({ asyncUtilTimeout: 30_000 });
