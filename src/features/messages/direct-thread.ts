import { useNavigation } from '@react-navigation/native';

import { useAction } from '@/components/use-action';
import { listRecords } from '@/database/read-records';
import type { DeviceServices } from '@/device/types';
import type { Session } from '@/session/session';
import { useSession } from '@/session/session-context';

/**
 * The UUID of version 8 that the API reserves for two users' direct thread. Both phones derive
 * the same id, so two offline creations are one thread.
 */
export async function deriveDirectThreadId(
  device: Pick<DeviceServices, 'hashText'>,
  firstUserId: string,
  secondUserId: string,
): Promise<string> {
  const hash = await device.hashText([firstUserId, secondUserId].sort().join(':'));
  const variant = ((parseInt(hash.charAt(16), 16) & 0x3) | 0x8).toString(16);
  return [
    hash.slice(0, 8),
    hash.slice(8, 12),
    `8${hash.slice(13, 16)}`,
    variant + hash.slice(17, 20),
    hash.slice(20, 32),
  ].join('-');
}

/** The id of the existing direct thread, or the one that the first message will create it under. */
export async function getDirectThreadId(session: Session, colleagueId: string): Promise<string> {
  const threads = await listRecords(session.database, 'thread');
  const existing = threads.find(
    (thread) => thread.kind === 'direct' && thread.memberIds.includes(colleagueId),
  );
  return existing?.id ?? deriveDirectThreadId(session.device, session.userId, colleagueId);
}

/** Returns a function that opens the direct thread with another user. Nothing is stored before the first message. */
export function useOpenDirectThread(): (colleagueId: string) => void {
  const session = useSession();
  const { navigate } = useNavigation();
  return useAction(async (colleagueId: string) =>
    navigate('Thread', { id: await getDirectThreadId(session, colleagueId), colleagueId }),
  ).run;
}
