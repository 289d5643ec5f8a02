import { buildExerciseInfo } from '@/dev/testing/builders/exercise-fixtures';
import { buildUser, createTestId } from '@/dev/testing/builders/row-builders';
import { createTestDatabase } from '@/dev/testing/database/test-database';
import { toLoadKg } from '@/lib/domain/units';

import { loadInsertion } from './session-sources';

it('gives an added exercise 45 lb for a default of 20 kg', async () => {
  const database = await createTestDatabase({ user: buildUser({ weightUnit: 'lb' }) });
  const exercise = buildExerciseInfo({ defaultLoadKg: 20 });

  const { targets } = await database.read((db) => loadInsertion(db, exercise, createTestId()));

  expect(targets.loadKg).toBe(toLoadKg(45, 'lb'));
});
