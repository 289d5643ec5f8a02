import type { AuthController } from '@/lib/auth/auth-controller';

import { createRequiredContext } from './create-required-context';

export const [AuthContext, useAuth] = createRequiredContext<AuthController>('AuthContext');
