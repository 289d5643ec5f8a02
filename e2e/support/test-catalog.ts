import type { Catalog } from '@/lib/api/generated/types.gen';

import { createTestAccount } from './test-account';

function findByNameKey<Row extends { nameKey: string }>(rows: Row[], nameKey: string): Row {
  const row = rows.find((candidate) => candidate.nameKey === nameKey);
  if (!row) throw new Error(`The catalog has no nameKey "${nameKey}"`);
  return row;
}

export async function loadTestCatalog() {
  const account = await createTestAccount('en');
  const catalog = await account.request<Catalog>('GET', '/v1/catalog');
  return {
    ...catalog,
    getExercise: (nameKey: string) => findByNameKey(catalog.exercises, nameKey),
    getPlan: (nameKey: string) => findByNameKey(catalog.programs, nameKey),
  };
}

export type TestCatalog = Awaited<ReturnType<typeof loadTestCatalog>>;
