import { Suspense, use } from 'react';
import type { ReactNode } from 'react';

import { AppRoot } from '../src/app-root';
import { createFakeDevice } from '../test/fakes/fake-device';
import { BrowserDialog } from './browser/browser-dialog';
import { createDevServices } from './create-dev-services';

const device = createFakeDevice();
const pendingServices = createDevServices(device);

export function DevRoot(): ReactNode {
  return (
    <Suspense>
      <DevApp />
    </Suspense>
  );
}

function DevApp(): ReactNode {
  return (
    <>
      <AppRoot services={use(pendingServices)} />
      <BrowserDialog dialogs={device.dialogs} />
    </>
  );
}
