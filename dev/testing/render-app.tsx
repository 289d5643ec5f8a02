import { render, screen } from '@testing-library/react-native';

import { App } from '@/app/app';
import { getFixedCredentials } from '@/dev/api/fixed-user';
import { createInMemoryApi, type CatalogRows, type InMemoryApi } from '@/dev/api/in-memory-api';
import { createFakeDevice } from '@/dev/services/fake-device';
import { fakeInputs } from '@/dev/services/fake-inputs';

import { createMemorySqlStorage } from './node-sql-storage';

interface RenderAppOptions {
  catalog?: CatalogRows;
  /** Runs before the app starts, for example to add rows to the API. */
  prepare?: (context: { api: InMemoryApi; device: ReturnType<typeof createFakeDevice> }) => void;
}

/** Renders the whole app on stand-in devices, signed in as the fixed user, and waits for Today. */
export async function renderApp({ catalog, prepare }: RenderAppOptions = {}) {
  const device = createFakeDevice();
  const api = createInMemoryApi({ clock: device.clock, catalog });
  const sqlStorage = createMemorySqlStorage();
  await device.tokenStore.save(getFixedCredentials(device.clock.getNow()));
  prepare?.({ api, device });

  render(<App services={{ ...device, ...fakeInputs, api, sqlStorage }} />);
  await screen.findByRole('tab', { name: 'Today' });
  return { api, device };
}
