import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Documentation } from '@/api/schema';
import { ListGroup } from '@/components/card';
import { ListItem } from '@/components/list-item';
import { SectionHeader } from '@/components/section-header';
import { Text } from '@/components/text';
import { joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { useUserName } from '@/session/users';

/** `versions` are oldest first. It renders nothing for an entry that was never corrected. */
export function VersionList({ versions, currentId }: { versions: Documentation[]; currentId: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatDateTime } = useFormat();
  const getUserName = useUserName();
  if (versions.length < 2) return null;
  return (
    <>
      <SectionHeader variant="overline" title={t('documentation.correction.versions')} />
      <ListGroup>
        {[...versions].reverse().map(({ id, version, finalizedAt, authorId, correctionReason }) => (
          <ListItem
            key={id}
            title={joinParts(
              t('documentation.version', { version }),
              version === 1 && t('documentation.correction.original'),
            )}
            subtitle={joinParts(
              finalizedAt ? formatDateTime(finalizedAt) : t('documentation.status.draft'),
              getUserName(authorId),
            )}
            isSelected={id === currentId || undefined}
            onPress={id === currentId ? undefined : () => navigate('Documentation', { id })}
          >
            {!!correctionReason && <Text variant="caption">{correctionReason}</Text>}
          </ListItem>
        ))}
      </ListGroup>
    </>
  );
}
