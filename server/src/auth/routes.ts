import { authApi } from '@dilasa/core/auth';
import { signedIn } from '../access/policy';
import { publicRoute, route } from '../http/route';
import { endSession } from './sessions';
import { sendSignInCode, signIn } from './sign-in';

export const authRoutes = [
  publicRoute(authApi.requestCode, async (services, { body }) => {
    await sendSignInCode(services, body.phone, body.language);
    return {};
  }),

  publicRoute(authApi.verifyCode, (services, { body }) => signIn(services, body.phone, body.code)),

  route(authApi.signOut, signedIn, async (work, { session }) => {
    await endSession(work, session);
    return {};
  }),
];
