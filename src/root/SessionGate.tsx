import { useShallow } from 'zustand/shallow';
import { useSession } from '@/session/store';
import { AwaitingEnrolmentScreen } from '@/sign-in/AwaitingEnrolmentScreen';
import { SignInScreen } from '@/sign-in/SignInScreen';
import { SignedInApp } from './SignedInApp';
import { UserScope } from './UserScope';

/** Sign-in stands in place of the routes and has none of its own, so a link survives it. */
export function SessionGate() {
  const token = useSession((session) => session.token);
  // Compared shallowly, or each refresh of an unchanged profile would render every screen.
  const user = useSession(useShallow((session) => session.user));
  if (!token) return <SignInScreen />;
  if (!user) return <AwaitingEnrolmentScreen />;
  return (
    <UserScope key={user.id} user={user}>
      <SignedInApp />
    </UserScope>
  );
}
