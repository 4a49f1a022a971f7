import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from './card';
import { joinClasses } from './class-names';
import { useContentBottomPadding } from './screen';
import { SyncRefreshControl } from './sync-refresh-control';

export interface CardListSection<Item> {
  key: string;
  header?: ReactElement;
  items: Item[];
}

type Row<Item> =
  { key: string; header: ReactElement } | { key: string; item: Item; isFirst: boolean; isLast: boolean };

interface CardListProps<Item> {
  sections: CardListSection<Item>[];
  /** Rows are recycled, so a row keeps no state of its own. */
  renderItem(item: Item): ReactElement;
  /** `grouped` joins each section's rows in one card. With `separate`, `renderItem` draws a card per item. */
  layout?: 'grouped' | 'separate';
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
  onEndReached?(): void;
}

function flattenSections<Item extends { id: string }>(sections: CardListSection<Item>[]): Row<Item>[] {
  return sections.flatMap(({ key, header, items }) => [
    ...(header && items.length > 0 ? [{ key, header }] : []),
    ...items.map((item, index) => ({
      key: `${key} ${item.id}`,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  ]);
}

/** A virtualised list with pull to refresh, for a `Screen` with `layout="fill"`. */
export function CardList<Item extends { id: string }>({
  sections,
  renderItem,
  layout = 'grouped',
  header,
  footer,
  empty,
  onEndReached,
}: CardListProps<Item>) {
  const rows = useMemo(() => flattenSections(sections), [sections]);
  const paddingBottom = useContentBottomPadding();

  function renderRow({ item: row }: { item: Row<Item> }) {
    if ('header' in row) return <View className="pb-2.5">{row.header}</View>;
    if (layout === 'separate') return <View className="pb-3">{renderItem(row.item)}</View>;
    return (
      <View className={row.isLast ? 'pb-3' : 'pb-0'}>
        <View
          className={joinClasses(
            'overflow-hidden border-x border-border bg-surface',
            row.isFirst && 'rounded-t-card border-t',
            row.isLast && 'rounded-b-card border-b',
          )}
        >
          {!row.isFirst && <Divider />}
          {renderItem(row.item)}
        </View>
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => ('header' in row ? 'header' : 'item')}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListFooterComponent={footer ? <View className="gap-3">{footer}</View> : null}
      ListEmptyComponent={empty}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom }}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<SyncRefreshControl />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={onEndReached}
    />
  );
}
