import { useEffect } from 'react';

let openThreadId: string | undefined;

/** The thread that the user is looking at. Its messages raise no notification. */
export function getOpenThreadId(): string | undefined {
  return openThreadId;
}

export function useOpenThreadRegistration(threadId: string, isVisible: boolean): void {
  useEffect(() => {
    if (!isVisible) return;
    openThreadId = threadId;
    return () => {
      if (openThreadId === threadId) openThreadId = undefined;
    };
  }, [threadId, isVisible]);
}
