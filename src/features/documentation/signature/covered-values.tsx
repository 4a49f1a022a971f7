import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SignatureScope } from '@/api/schema';
import { ListGroup } from '@/components/card';
import { IconTile } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { SwitchRow } from '@/components/switch-row';
import { Text } from '@/components/text';
import { useClientLookup } from '@/features/clients/queries';
import { AttachmentList } from '@/features/files/attachment-list';
import { useFormat } from '@/i18n/use-format';
import { useAccount } from '@/session/session-context';

import { documentationIcons } from '../documentation-types';
import { RichText } from '../rich-text';
import type { Draft } from '../rules/draft';
import { useVisitPeriod } from '../use-visit-period';

interface CoveredValuesProps {
  draft: Draft;
  scope: SignatureScope;
  stopsTimer: boolean;
  onChangeScope(scope: SignatureScope): void;
}

/** Exactly what a signature of `scope` covers, and nothing else of the file. */
export function CoveredValues({ draft, scope, stopsTimer, onChangeScope }: CoveredValuesProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { user } = useAccount();
  const client = useClientLookup()(draft.clientId);
  const period = useVisitPeriod(draft);
  const coversContent = scope === 'content';
  return (
    <>
      <ListGroup>
        <ListItem
          title={t('documentation.signature.visitWith', {
            type: t(`documentation.types.${draft.type}`),
            name: user.displayName,
          })}
          subtitle={`${client?.name ?? ''}\n${period}`}
          leading={<IconTile icon={documentationIcons[draft.type]} />}
        >
          {stopsTimer && !!draft.endedAt && (
            <Text variant="caption" color="primary">
              {t('documentation.signature.stopsTimer', { time: formatTime(draft.endedAt) })}
            </Text>
          )}
        </ListItem>
        <SwitchRow
          label={t('documentation.signature.includeNotes')}
          value={coversContent}
          onChange={(isOn) => onChangeScope(isOn ? 'content' : 'attendance')}
        />
        {coversContent && (
          <View className="gap-2 p-4">
            {!!draft.participants && (
              <Text variant="caption" color="foreground-muted">
                {t('documentation.entry.with', { names: draft.participants })}
              </Text>
            )}
            {draft.bodyHtml ? (
              <RichText bodyHtml={draft.bodyHtml} />
            ) : (
              <Text color="foreground-muted">{t('documentation.entry.noNotes')}</Text>
            )}
          </View>
        )}
      </ListGroup>
      {coversContent && <AttachmentList fileIds={draft.fileIds} />}
    </>
  );
}
