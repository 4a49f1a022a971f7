import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '@/session/session-context';
import { useIsScreenVisible } from '@/session/use-is-screen-visible';

import { markThreadRead } from './mutations';

let openThreadId: string | undefined;

/** The thread that the user is looking at. */
export function getOpenThreadId(): string | undefined {
  return openThreadId;
}

/** While the calling screen is visible, its thread's messages are marked as read and raise no notification. */
export function useOpenThread(threadId: string, lastUnreadSequence: number): void {
  const session = useSession();
  const isVisible = useIsScreenVisible();
  const { mutate: markRead } = useMutation({
    mutationFn: (sequence: number) => markThreadRead(session, threadId, sequence),
  });

  useEffect(() => {
    if (isVisible && lastUnreadSequence > 0) markRead(lastUnreadSequence);
  }, [isVisible, lastUnreadSequence, markRead]);

  useEffect(() => {
    if (!isVisible) return;
    openThreadId = threadId;
    return () => {
      if (openThreadId === threadId) openThreadId = undefined;
    };
  }, [threadId, isVisible]);
}
