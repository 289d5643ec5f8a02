import { PasswordResetScreen } from '@/app/auth/password-reset-screen';
import { SignInScreen } from '@/app/auth/sign-in-screen';

import { Stack, STACK_OPTIONS } from './stack';

export function SignedOutStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
    </Stack.Navigator>
  );
}
