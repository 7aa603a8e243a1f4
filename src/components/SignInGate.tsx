import type { ComponentProps, ReactElement, ReactNode } from 'react';
import type { CurrentUser } from '../features/account/userProfile';
import { useCurrentUser } from '../hooks/account/useCurrentUser';
import { Screen } from './Screen';
import { SignInPrompt } from './SignInPrompt';

interface SignInGateProps extends ComponentProps<typeof SignInPrompt> {
  header: ReactNode;
  /** Draws the whole screen. */
  children: (user: CurrentUser) => ReactElement;
}

/** Asks a guest to sign in, in place of a screen that needs an account. */
export function SignInGate({ header, children, ...promptProps }: SignInGateProps): ReactElement {
  const user = useCurrentUser();
  if (user) {
    return children(user);
  }
  return (
    <Screen header={header}>
      <SignInPrompt {...promptProps} />
    </Screen>
  );
}
