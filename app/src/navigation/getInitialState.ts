import type { InitialState } from '@react-navigation/native';
import type { SessionState } from '../stores/sessionStore';

/** Returns the screens that a session opens on; undefined means Home or Sign in. */
export function getInitialState({
  status,
  codeRequest,
  pendingPrefill,
  isFirstSignIn,
}: SessionState): InitialState | undefined {
  if (status !== 'signedIn') {
    return codeRequest && codeRequest.expiresAtMs > Date.now()
      ? {
          routes: [
            { name: 'SignIn' },
            { name: 'VerifyCode', params: { email: codeRequest.email } },
          ],
        }
      : undefined;
  }
  if (pendingPrefill) {
    return {
      routes: [
        { name: 'Tabs' },
        { name: 'Apply', params: { prefill: pendingPrefill } },
      ],
    };
  }
  return isFirstSignIn
    ? {
        routes: [
          { name: 'Tabs' },
          { name: 'Profile', params: { reason: 'firstSignIn' } },
        ],
      }
    : undefined;
}
