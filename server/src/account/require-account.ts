import { ApiError } from '../api-error.ts';

/** Another device can delete the account between authentication and a query of its row. */
export function requireAccount<Row>(row: Row | undefined): Row {
  if (!row) throw new ApiError('unauthorized', 'The account no longer exists');
  return row;
}
