import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { SelectSheet } from '@/components/select-field';
import { joinParts } from '@/i18n/format';

import { looksByKind, type AttentionItem, type AttentionKind } from './kinds';

const MAX_NAMED_ITEM_COUNT = 2;

interface AttentionRowProps {
  kind: AttentionKind;
  items: AttentionItem[];
  /** Opens a screen that lists all items. Without it, a sheet does. */
  onOpenList?(): void;
}

/** One row for all items of a kind. A single item opens directly. */
export function AttentionRow({ kind, items, onOpenList }: AttentionRowProps) {
  const { t } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);
  const title = t(`dashboard.kinds.${kind}`, { count: items.length });
  const singleItem = items.length === 1 ? items[0] : undefined;
  const names = [...new Set(items.map((item) => item.title))];
  const remainingCount = names.length - MAX_NAMED_ITEM_COUNT;
  const summary =
    names.slice(0, MAX_NAMED_ITEM_COUNT).join(', ') + (remainingCount > 0 ? ` +${remainingCount}` : '');
  return (
    <>
      <ListItem
        title={title}
        subtitle={joinParts(summary, singleItem?.detail)}
        leading={<IconTile {...looksByKind[kind]} />}
        onPress={singleItem?.open ?? onOpenList ?? (() => setIsListOpen(true))}
      />
      {isListOpen && (
        <SelectSheet
          title={title}
          options={items.map((item) => ({ value: item.id, label: item.title, description: item.detail }))}
          onSelect={(id) => items.find((item) => item.id === id)?.open()}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}
