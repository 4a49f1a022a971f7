import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { TimeEntry } from '@/api/schema';
import { Button } from '@/components/button';
import { useClientLookup } from '@/features/clients/queries';

import { isUndocumented } from '../rules/documentation-link';
import { getDocumentationRoute } from '../use-timer-actions';

/** Leaves the sheet for the entry's documentation. It renders nothing for an entry that needs none. */
export function DocumentationButton({ entry }: { entry: TimeEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isClientReadable = !!useClientLookup()(entry.clientId);
  if (!isClientReadable || !(entry.docId || isUndocumented(entry))) return null;
  const { name, params } = getDocumentationRoute(entry);
  return (
    <Button
      label={t(entry.docId ? 'time.form.openDocumentation' : 'time.form.writeDocumentation')}
      icon={entry.docId ? 'document-text-outline' : 'create-outline'}
      variant="secondary"
      size="small"
      onPress={() => navigation.dispatch(StackActions.replace(name, params))}
    />
  );
}
