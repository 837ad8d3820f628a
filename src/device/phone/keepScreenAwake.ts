import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { once } from 'es-toolkit';

// The library has one flag, and transfers and players can overlap.
let holderCount = 0;

export function keepScreenAwake(): () => void {
  holderCount += 1;
  activateKeepAwake();
  return once(() => {
    holderCount -= 1;
    if (holderCount === 0) {
      deactivateKeepAwake();
    }
  });
}
