import type { ReactNode } from 'react';
import { QueryStates } from '../components/ui';
import { useProfile } from '../fetch/profile';
import { useSessionStore } from '../stores/session';
import { SignedInNavigator } from './signed-in-navigator';
import { SignedOutNavigator } from './signed-out-navigator';

function ProfileGate(): ReactNode {
  return (
    <QueryStates query={useProfile()}>
      {({ isOnboarded }) =>
        isOnboarded ? (
          <SignedInNavigator />
        ) : (
          <SignedOutNavigator isOnboarding />
        )
      }
    </QueryStates>
  );
}

export function RootNavigator(): ReactNode {
  const token = useSessionStore((state) => state.token);
  return token ? <ProfileGate /> : <SignedOutNavigator />;
}
