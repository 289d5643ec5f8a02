import { randomUUID } from 'node:crypto';

import axios from 'axios';

import { createInMemoryApi } from '@/dev/api/in-memory-api';
import { createFakeClock } from '@/dev/services/fake-clock';
import { createApiClient } from '@/lib/api/api-client';
import { signIn, signUp } from '@/lib/api/generated/sdk.gen';
import { updateUser } from '@/lib/db/account/user-repository';

import { assertConvergence } from './assert-convergence';
import { createEditLog } from './edit-log';
import { weightedEdits } from './edits';
import { createFaultyNetwork } from './faulty-network';
import { createRandom } from './random';
import { createSimulatedDevice, type SimulatedDevice } from './simulated-device';

const DEVICE_COUNT = 3;
const STEP_COUNT = 120;
const MAX_CLOCK_SKEW_MS = 12 * 60 * 60 * 1000;
/** After a 401, a push and a pull, every device has every row. */
const SETTLING_ROUND_COUNT = 3;

type Action = (device: SimulatedDevice) => unknown;

/**
 * Runs random edits and faults on three devices, lets them sync undisturbed, and throws unless they
 * converge without loss. Returns the count of sets checked. With `serverUrl` it uses that server
 * instead of the in-memory API, and restores no backup.
 */
export async function runSimulation(seed: number, serverUrl?: string): Promise<number> {
  const random = createRandom(seed);
  const trueClock = createFakeClock('2027-01-11T12:00:00.000Z');
  const inMemoryApi = createInMemoryApi({ clock: trueClock });
  const api = serverUrl ? { baseUrl: serverUrl, adapter: axios.getAdapter('http') } : inMemoryApi;
  const login = { email: `${randomUUID()}@example.com`, password: 'simulation' };
  await signUp({ client: createApiClient(api), body: login });

  const editLog = createEditLog();
  const devices = Array.from({ length: DEVICE_COUNT }, () =>
    createSimulatedDevice({ api, login, trueClock, createId: random.createId }),
  );
  const network = createFaultyNetwork(api.adapter, random, async () => {
    if (random.hasChance(0.25)) await runStep();
  });
  let restoreBackup = inMemoryApi.createBackup();
  let remainingStepCount = STEP_COUNT;

  const editRows: Action = (device) =>
    device.runApp(async (database) => {
      const edit = random.pickItem(weightedEdits);
      if (!edit) return;
      const { rowsBefore, rowsAfter } = await database.write(async (tx) => {
        const rowsBefore = await edit.table.readRows(tx);
        await edit.apply(tx, random);
        return { rowsBefore, rowsAfter: await edit.table.readRows(tx) };
      });
      editLog.recordEdit(edit.table.name, rowsBefore, rowsAfter);
    });
  const editSettings: Action = (device) =>
    device.runApp((database) =>
      database.write((tx) => updateUser(tx, { displayName: tx.createId() })),
    );
  const skewClock: Action = (device) =>
    device.setClockSkew(random.getInteger(-MAX_CLOCK_SKEW_MS, MAX_CLOCK_SKEW_MS));

  const actionWeights: [Action, number][] = [
    [editRows, 55],
    [editSettings, 3],
    [skewClock, 4],
    [(device) => device.sync({ baseUrl: api.baseUrl, adapter: network.adapter }), 22],
    [(device) => device.scheduleKill(random.getInteger(0, 60)), 8],
    [(device) => device.revokeToken(), 2],
    [network.deliverDelayedRequest, 3],
    [() => (restoreBackup = inMemoryApi.createBackup()), 2],
    [() => restoreBackup(), 1],
  ];
  const actions = actionWeights.flatMap(([action, weight]) => Array<Action>(weight).fill(action));

  /** Also runs while a request is in flight, which interleaves the devices reproducibly. */
  async function runStep(): Promise<void> {
    const [action, device] = [random.pickItem(actions), random.pickItem(devices)];
    if (remainingStepCount === 0 || !action || !device) return;
    remainingStepCount -= 1;
    // Half of the steps share their millisecond with the previous one.
    if (random.hasChance(0.5)) trueClock.advanceBy(random.getInteger(1, 60_000));
    await action(device);
  }

  devices.forEach(skewClock);
  while (remainingStepCount > 0) await runStep();

  devices.forEach((device) => device.scheduleKill(Infinity));
  for (let round = 0; round < SETTLING_ROUND_COUNT; round += 1) {
    for (const device of devices) await device.sync(api);
  }

  const { data } = await signIn({ client: createApiClient(api), body: login });
  const client = createApiClient(api, { token: data.token });
  let setCount: number | null = null;
  for (const device of devices) {
    setCount = await device.runApp((database) => assertConvergence(database, client, editLog));
    if (setCount === null) throw new Error('A device was killed after the faults ended');
  }
  return setCount ?? 0;
}
