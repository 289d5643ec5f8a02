import { NavigationRoot } from '@/app/navigation/navigation-root';
import { SignedInStack } from '@/app/navigation/signed-in-stack';
import { AccountContext } from '@/hooks/use-account';
import type { OpenAccount } from '@/lib/auth/auth-state';

import { DatabaseQueryProvider } from './database-query-provider';
import { ExercisesProvider } from './exercises-provider';
import { UserProvider } from './user-provider';

export function SignedInApp({ account }: { account: OpenAccount }) {
  return (
    <AccountContext value={account}>
      <DatabaseQueryProvider>
        <UserProvider>
          <ExercisesProvider>
            <NavigationRoot>
              <SignedInStack />
            </NavigationRoot>
          </ExercisesProvider>
        </UserProvider>
      </DatabaseQueryProvider>
    </AccountContext>
  );
}
