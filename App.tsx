import { RealmProvider, useRealm } from '@realm/react';
import { useState, type ReactNode } from 'react';
import { Circletake } from './src/app/Circletake';
import { createPhoneDevice } from './src/device/phone/createPhoneDevice';
import { REALM_SCHEMA } from './src/device/phone/realmRecordStore';
import type { Device } from './src/shared/device/device';

interface Props {
  /** Services that an entry point adds or replaces, such as a push gateway. */
  deviceOverrides?: Partial<Device>;
}

function PhoneApp({ deviceOverrides }: Props): ReactNode {
  const realm = useRealm();
  const [device] = useState(() => ({
    ...createPhoneDevice(realm),
    ...deviceOverrides,
  }));
  return <Circletake device={device} />;
}

export default function App({ deviceOverrides }: Props): ReactNode {
  return (
    <RealmProvider
      schema={REALM_SCHEMA}
      schemaVersion={1}
      closeOnUnmount={false}
    >
      <PhoneApp deviceOverrides={deviceOverrides} />
    </RealmProvider>
  );
}
