import { MediaDownloader } from '@/app/catalog/media-downloader';
import { NavigationRoot } from '@/app/navigation/navigation-root';
import { SignedInStack } from '@/app/navigation/signed-in-stack';
import { EnrollmentCompletion } from '@/app/programs/enrollment-completion';
import { ReminderScheduler } from '@/app/reminders/reminder-scheduler';
import { SessionLauncher } from '@/app/session/session-launcher';
import { SessionProvider } from '@/app/session/session-provider';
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
            <MediaDownloader />
            <EnrollmentCompletion />
            <SessionProvider>
              <NavigationRoot>
                <SignedInStack />
                <SessionLauncher />
                <ReminderScheduler />
              </NavigationRoot>
            </SessionProvider>
          </ExercisesProvider>
        </UserProvider>
      </DatabaseQueryProvider>
    </AccountContext>
  );
}
