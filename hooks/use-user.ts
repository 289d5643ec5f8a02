import type { User } from '@/lib/api/generated/types.gen';
import { updateUser } from '@/lib/db/account/user-repository';

import { createRequiredContext } from './create-required-context';
import { useDatabaseMutation } from './use-database';

export const [UserContext, useUser] = createRequiredContext<User>('UserContext');

export function useUpdateUser() {
  return useDatabaseMutation(updateUser);
}
