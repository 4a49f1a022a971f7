import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import type { RouteProps } from '@/components/screen-definitions';
import { useRecord } from '@/session/queries';
import { useSession } from '@/session/session-context';

import { Editor } from './editor/editor';
import { readEditorStart, type EditorTarget } from './editor/editor-start';
import { EntryDetail } from './entry/entry-detail';
import { useEntryDownload, useIsUnassignedClient } from './remote-queries';
import { isOwnDraft } from './rules/draft';

export function DocumentationScreen({ route }: RouteProps<'Documentation'>) {
  const { id } = route.params;
  const { userId } = useSession();
  const query = useRecord('documentation', id);
  const entry = query.data;
  const isUnassigned = useIsUnassignedClient(entry?.clientId);
  const download = useEntryDownload(id, entry === null || (isUnassigned && !entry?.isPending));

  if (entry && isOwnDraft(entry, userId)) return <EditorLoader key={id} id={id} />;
  if (entry) return <EntryDetail key={id} entry={entry} />;
  return (
    <Screen>
      <QueryFallback query={entry === null ? download : query} />
    </Screen>
  );
}

export function DocumentationEditorScreen({ route }: RouteProps<'DocumentationEditor'>) {
  return <EditorLoader key={JSON.stringify(route.params)} {...route.params} />;
}

/** Reads the start once. From then on the editor holds the draft, so that no pull replaces what is being typed. */
function EditorLoader(target: EditorTarget) {
  const session = useSession();
  const query = useQuery({
    queryKey: ['editorStart', useId()],
    queryFn: () => readEditorStart(session, target),
    staleTime: Infinity,
    gcTime: 0,
  });
  if (query.data) return <Editor start={query.data} />;
  return (
    <Screen leading="close">
      <QueryFallback query={query} />
    </Screen>
  );
}
