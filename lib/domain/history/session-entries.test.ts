import { buildLoggedSession } from '@/dev/testing/builders/logged-sessions';
import { buildPlanEntry, buildSetLog } from '@/dev/testing/builders/row-builders';

import { listSessionEntries, numberSets } from './session-entries';

it('lists the plan in training order, and then the sets outside it', () => {
  const plan = [
    buildPlanEntry({ exerciseId: 'row', position: 2 }),
    buildPlanEntry({ exerciseId: 'bench', position: 1 }),
  ];
  const logged = buildLoggedSession('2027-01-04', { squat: [{}], bench: [{}, {}] }, { plan });

  expect(listSessionEntries(logged).map((entry) => [entry.exerciseId, entry.sets.length])).toEqual([
    ['row', 0],
    ['bench', 2],
    ['squat', 1],
  ]);
});

it('numbers warm-up sets apart from working sets', () => {
  const sets = (['warmup', 'warmup', 'normal', 'drop'] as const).map((setType) =>
    buildSetLog({ setType }),
  );

  expect(numberSets(sets).map(({ number }) => number)).toEqual([1, 2, 1, 2]);
});
