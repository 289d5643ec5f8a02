import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import type { SetLog } from '@/lib/api/generated/types.gen';
import type { SyncedTableName } from '@/lib/db/schema/sync';
import type { SyncedRow } from '@/lib/db/synced-tables';

export type EditLog = ReturnType<typeof createEditLog>;

interface RowHistory {
  tableName: SyncedTableName;
  versions: SyncedRow[];
  /** The versions that a device held when it wrote another. */
  replacedVersions: SyncedRow[];
}

function includesRow(rows: SyncedRow[], row: SyncedRow | undefined): boolean {
  return rows.some((other) => isDeepStrictEqual(other, row));
}

/** Records every committed edit, independently of sync, to judge the final state. */
export function createEditLog() {
  const historiesById = new Map<string, RowHistory>();

  const wasEverDeleted = (id: string) =>
    historiesById.get(id)?.versions.some(({ deletedAt }) => deletedAt !== null);

  const listHistories = (tableName: SyncedTableName) =>
    [...historiesById].filter(([, history]) => history.tableName === tableName);

  return {
    recordEdit(tableName: SyncedTableName, rowsBefore: SyncedRow[], rowsAfter: SyncedRow[]): void {
      for (const row of rowsAfter) {
        const previousRow = rowsBefore.find(({ id }) => id === row.id);
        if (isDeepStrictEqual(previousRow, row)) continue;
        const history = historiesById.get(row.id) ?? {
          tableName,
          versions: [],
          replacedVersions: [],
        };
        history.versions.push(row);
        if (previousRow) history.replacedVersions.push(previousRow);
        historiesById.set(row.id, history);
      }
    },

    /** Asserts that `rows` holds the latest version of each row ever written, and nothing else. */
    assertLatestVersions(tableName: SyncedTableName, rows: SyncedRow[]): void {
      const histories = listHistories(tableName);
      assert.equal(rows.length, histories.length, `Wrong row count in ${tableName}`);
      for (const [id, { versions, replacedVersions }] of histories) {
        const row = rows.find((candidate) => candidate.id === id);
        const description = `${tableName} ${id}`;
        assert.ok(row && includesRow(versions, row), `${description} is no written version`);
        const isLatest = versions.every(({ updatedAt }) => updatedAt <= row.updatedAt);
        assert.ok(isLatest, `${description} lost a later edit`);
        assert.ok(
          !includesRow(replacedVersions, row),
          `${description} reverted to a replaced version`,
        );
      }
    },

    /** Asserts that each set that nobody deleted is in `visibleSets` once. Returns their count. */
    assertSetsAreVisible(visibleSets: SetLog[]): number {
      const keptSets = listHistories('set-logs')
        .map(([, { versions }]) => versions[0] as SetLog)
        .filter(({ id, sessionId }) => !wasEverDeleted(id) && !wasEverDeleted(sessionId));
      for (const { id } of keptSets) {
        const matchCount = visibleSets.filter((set) => set.id === id).length;
        assert.equal(matchCount, 1, `Set ${id} is visible ${matchCount} times`);
      }
      return keptSets.length;
    },
  };
}
