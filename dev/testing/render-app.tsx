import { render, screen } from '@testing-library/react-native';

import { App } from '@/app/app';
import { getFixedCredentials } from '@/dev/api/fixed-user';
import { createInMemoryApi, type CatalogRows, type InMemoryApi } from '@/dev/api/in-memory-api';
import { createFakeDevice } from '@/dev/services/fake-device';
import { fakeInputs } from '@/dev/services/fake-inputs';
import type { SqlStorage } from '@/lib/services/sql-storage';

import { createMemorySqlStorage } from './database/node-sql-storage';

interface RenderAppOptions {
  catalog?: CatalogRows;
  sqlStorage?: SqlStorage;
  /** Runs before the app starts, for example to add rows to the API. */
  prepare?: (context: { api: InMemoryApi; device: ReturnType<typeof createFakeDevice> }) => void;
}

/** Renders the whole app on stand-in devices, signed in as the fixed user. */
export async function mountApp({
  catalog,
  sqlStorage = createMemorySqlStorage(),
  prepare,
}: RenderAppOptions = {}) {
  const device = createFakeDevice();
  const api = createInMemoryApi({ clock: device.clock, catalog });
  await device.tokenStore.save(getFixedCredentials(device.clock.getNow()));
  prepare?.({ api, device });

  render(<App services={{ ...fakeInputs, ...device, api, sqlStorage }} />);
  return { api, device };
}

/** Mounts the app and waits for Today. */
export async function renderApp(options?: RenderAppOptions) {
  const app = await mountApp(options);
  await screen.findByRole('tab', { name: 'Today' });
  return app;
}
