import { useDevice } from '@/device/device-context';
import { savePreferences } from '@/session/preferences';
import { useSessionManager } from '@/session/session-context';
import type { SignInInput } from '@/session/session-manager';

/** Signs in and remembers the organisation code for the next time. */
export function useSignIn(): (input: SignInInput) => Promise<void> {
  const device = useDevice();
  const manager = useSessionManager();
  return async (input) => {
    await manager.signIn(input);
    await savePreferences(device.preferenceStorage, { organisationCode: input.organisationCode });
  };
}
