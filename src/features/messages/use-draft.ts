import { useEffect, useMemo, useState } from 'react';

import { getLocalValue } from '@/database/local-values';
import { createSingleFlight } from '@/lib/single-flight';
import type { Session } from '@/session/session';
import { useSession } from '@/session/session-context';

import { getDraftKey, saveDraft } from './mutations';

/** The text stays in the input, and the next keystroke stores it again. */
const ignoreFailure = () => undefined;

/** Fast typing queues at most one further write. */
function createDraftWriter(session: Session, threadId: string): (text: string) => void {
  let latestText = '';
  const writeLatestText = createSingleFlight(() => saveDraft(session, threadId, latestText));
  return (text) => {
    latestText = text;
    writeLatestText().catch(ignoreFailure);
  };
}

/** The composer's text. Each change is stored in the encrypted database, so it survives a killed app. */
export function useDraft(threadId: string) {
  const session = useSession();
  const [text, setText] = useState('');
  const [isLoaded, setIsLoaded] = useState(false);
  const storeText = useMemo(() => createDraftWriter(session, threadId), [session, threadId]);

  useEffect(() => {
    getLocalValue<string>(session.database, getDraftKey(threadId)).then((storedText) => {
      setText((typedText) => (storedText ?? '') + typedText);
      setIsLoaded(true);
    }, ignoreFailure);
  }, [session, threadId]);

  useEffect(() => {
    if (isLoaded) storeText(text);
  }, [text, isLoaded, storeText]);

  return [text, setText] as const;
}
