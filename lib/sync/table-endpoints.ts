import type { ApiClient } from '@/lib/api/api-client';
import * as sdk from '@/lib/api/generated/sdk.gen';
import type { SyncedTableName } from '@/lib/db/schema/sync';
import type { PushResult, RemoteRow } from '@/lib/db/sync/replication-repository';
import type { SyncedRow } from '@/lib/db/synced-tables';

interface TableEndpoints {
  pull(options: {
    client: ApiClient;
    query: { afterRevision: number; limit: number };
  }): Promise<{ data: { rows: RemoteRow[]; hasMore: boolean } }>;
  push(options: {
    client: ApiClient;
    body: { rows: Pick<SyncedRow, 'id' | 'updatedAt'>[] };
  }): Promise<{ data: { results: PushResult[] } }>;
}

export const tableEndpoints: Record<SyncedTableName, TableEndpoints> = {
  workouts: { pull: sdk.pullWorkouts<true>, push: sdk.pushWorkouts<true> },
  programs: { pull: sdk.pullPrograms<true>, push: sdk.pushPrograms<true> },
  'program-enrollments': {
    pull: sdk.pullProgramEnrollments<true>,
    push: sdk.pushProgramEnrollments<true>,
  },
  sessions: { pull: sdk.pullSessions<true>, push: sdk.pushSessions<true> },
  'set-logs': { pull: sdk.pullSetLogs<true>, push: sdk.pushSetLogs<true> },
  reminders: { pull: sdk.pullReminders<true>, push: sdk.pushReminders<true> },
  'custom-exercises': { pull: sdk.pullCustomExercises<true>, push: sdk.pushCustomExercises<true> },
};
