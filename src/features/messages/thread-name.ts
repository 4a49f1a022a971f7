import type { Thread } from '@/api/schema';
import { useSession } from '@/session/session-context';
import { useUserName } from '@/session/users';

/** Returns a lookup for a thread's title, or without one the other members' names. */
export function useThreadName(): (thread: Thread) => string {
  const { userId } = useSession();
  const getUserName = useUserName();
  return (thread) =>
    thread.title ??
    (thread.memberIds
      .filter((id) => id !== userId)
      .map(getUserName)
      .join(', ') ||
      getUserName(userId));
}
