import type { AxiosAdapter, AxiosResponse, InternalAxiosRequestConfig } from 'axios';

import type { Catalog } from '@/lib/api/generated/types.gen';
import type { SyncedTableName } from '@/lib/db/schema/sync';
import { getNextTimestamp } from '@/lib/db/sync/sync-progress-repository';
import { type SyncedRow, syncedTables } from '@/lib/db/synced-tables';
import { type Clock, systemClock } from '@/lib/services/clock';

import {
  createNetworkError,
  createResponseError,
  type ErrorResponse,
  getRouteName,
} from './adapter-errors';
import {
  type Account,
  type ApiState,
  cloneJson,
  createAccount,
  listStoredRows,
  revokeAuthSessions,
} from './api-state';
import { FIXED_LOGIN, FIXED_TOKEN, FIXED_USER } from './fixed-user';
import { createInMemoryAdapter } from './in-memory-adapter';
import { pushRow } from './sync-routes';

export type CatalogRows = Partial<Pick<Catalog, 'exercises' | 'programs'>>;

/** Handles a request in place of the API. `forward` passes it on. */
export type Interceptor = (request: {
  route: string;
  config: InternalAxiosRequestConfig;
  forward: () => Promise<AxiosResponse>;
}) => Promise<AxiosResponse>;

export type InMemoryApi = ReturnType<typeof createInMemoryApi>;

function upsertById<Row extends { id: string }>(rows: Row[], newRows: Row[], updatedAt: string) {
  const stampedRows = newRows.map((row) => ({ ...row, updatedAt }));
  return [...new Map([...rows, ...stampedRows].map((row) => [row.id, row])).values()];
}

/**
 * The API without a network, usable as `Services['api']`. It starts with the fixed user, whose
 * token is valid. The methods that take `userId` default to that user.
 */
export function createInMemoryApi(options: { clock?: Clock; catalog?: CatalogRows } = {}) {
  const state: ApiState = {
    clock: options.clock ?? systemClock,
    accounts: [createAccount(FIXED_USER, FIXED_LOGIN.password)],
    authSessionsByToken: new Map([[FIXED_TOKEN, { userId: FIXED_USER.id, isRevoked: false }]]),
    catalog: { exercises: [], programs: [], nextCursor: new Date(0).toISOString() },
  };
  const handleRequest = createInMemoryAdapter(state);
  const requestedRoutes: string[] = [];
  let interceptor: Interceptor | null = null;

  const adapter: AxiosAdapter = (config) => {
    const route = getRouteName(config);
    const forward = () => handleRequest(config);
    requestedRoutes.push(route);
    return interceptor ? interceptor({ route, config, forward }) : forward();
  };

  function getAccount(userId = FIXED_USER.id): Account {
    const account = state.accounts.find(({ user }) => user.id === userId);
    if (!account) throw new Error(`No account has userId ${userId}`);
    return account;
  }

  /** Adds or replaces catalog rows, as a content editor would. */
  function updateCatalog({ exercises = [], programs = [] }: CatalogRows): void {
    const now = getNextTimestamp(state.clock.getNow().toISOString(), state.catalog.nextCursor);
    state.catalog = {
      exercises: upsertById(state.catalog.exercises, exercises, now),
      programs: upsertById(state.catalog.programs, programs, now),
      nextCursor: now,
    };
  }

  updateCatalog(options.catalog ?? {});

  return {
    baseUrl: 'http://in-memory-api.invalid',
    adapter,
    updateCatalog,
    /** Returns the routes requested since the last call, as "METHOD /path". */
    takeRequestedRoutes: () => requestedRoutes.splice(0),
    hasAccount: (userId = FIXED_USER.id) => state.accounts.some(({ user }) => user.id === userId),
    getUser: (userId?: string) => getAccount(userId).user,
    listFeedback: (userId?: string) => [...getAccount(userId).feedback],
    /** Returns the stored rows in revision order, tombstones included. */
    listRows: <Row extends SyncedRow = SyncedRow>(tableName: SyncedTableName, userId?: string) =>
      listStoredRows(getAccount(userId), tableName) as (Row & { revision: number })[],

    /** Stores rows as a push from another device would. */
    addRows(tableName: SyncedTableName, rows: SyncedRow[], userId?: string): void {
      for (const table of syncedTables.filter(({ name }) => name === tableName)) {
        const results = rows.map((row) => pushRow(getAccount(userId), table, row));
        const rejection = results.find(({ status }) => status === 'rejected');
        if (rejection) throw new Error(`Invalid row for ${tableName}: ${rejection.message}`);
      }
    },

    revokeTokens: () => revokeAuthSessions(state),

    /** Returns a function that restores the accounts to this moment and revokes every token. */
    createBackup(): () => void {
      const accounts = cloneJson(state.accounts);
      return () => {
        state.accounts = cloneJson(accounts);
        revokeAuthSessions(state);
      };
    },

    /** Replaces the previous interceptor or failure. Null restores normal service. */
    setInterceptor(nextInterceptor: Interceptor | null): void {
      interceptor = nextInterceptor;
    },

    /** Fails every request, or those to `failingRoute`, until `setInterceptor(null)`. */
    failRequests(failure: ErrorResponse | 'network', failingRoute?: string): void {
      interceptor = async ({ route, config, forward }) => {
        if (failingRoute !== undefined && route !== failingRoute) return forward();
        throw failure === 'network'
          ? createNetworkError(config)
          : createResponseError(config, failure);
      };
    },
  };
}
