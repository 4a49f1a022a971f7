import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createSearchKey, createSearchMatcher } from '@/lib/search';

import { Divider, ListGroup } from './card';
import { EmptyState } from './empty-state';
import { PressableField, type PressableFieldProps } from './field';
import { ListItem } from './list-item';
import { Sheet } from './sheet';
import { SearchField } from './text-field';

/** A longer list gets a search field. */
const MAX_PLAIN_OPTION_COUNT = 10;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface SelectSheetProps<Value> {
  title: string;
  options: SelectOption<Value>[];
  value?: Value;
  /** Shown when there are no options. */
  emptyTitle?: string;
  onSelect(value: Value): void;
  onClose(): void;
}

/** Also serves as an action menu. It closes itself after a choice. */
export function SelectSheet<Value>({
  title,
  options,
  value,
  emptyTitle,
  onSelect,
  onClose,
}: SelectSheetProps<Value>) {
  const { t } = useTranslation();

  function renderOption(option: SelectOption<Value>) {
    return (
      <ListItem
        key={String(option.value)}
        title={option.label}
        subtitle={option.description}
        leading={option.leading}
        isSelected={option.value === value}
        onPress={() => {
          onClose();
          onSelect(option.value);
        }}
      />
    );
  }

  if (options.length > MAX_PLAIN_OPTION_COUNT) {
    return (
      <Sheet title={title} onClose={onClose} layout="fill">
        <SearchableOptions options={options} renderOption={renderOption} />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      {options.length > 0 ? (
        <ListGroup>{options.map(renderOption)}</ListGroup>
      ) : (
        <EmptyState isCompact icon="list-outline" title={emptyTitle ?? t('common.noOptions')} />
      )}
    </Sheet>
  );
}

function SearchableOptions<Value>({
  options,
  renderOption,
}: {
  options: SelectOption<Value>[];
  renderOption(option: SelectOption<Value>): React.ReactElement;
}) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchingOptions = useMemo(() => {
    const isMatch = createSearchMatcher(query);
    return query
      ? options.filter((option) => isMatch(createSearchKey(`${option.label} ${option.description ?? ''}`)))
      : options;
  }, [options, query]);
  return (
    <View className="flex-1 gap-3 px-4">
      <SearchField value={query} onChange={setQuery} placeholder={t('common.search')} />
      <View className="flex-1 overflow-hidden rounded-card border border-border bg-surface">
        <FlashList
          data={matchingOptions}
          renderItem={({ item }) => renderOption(item)}
          keyExtractor={(option) => String(option.value)}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={<EmptyState isCompact icon="search-outline" title={t('common.noResults')} />}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
        />
      </View>
    </View>
  );
}

export interface SelectFieldProps<Value> extends PressableFieldProps {
  options: SelectOption<Value>[];
  value: Value | undefined;
  emptyTitle?: string;
  onChange(value: Value): void;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  emptyTitle,
  placeholder,
  ...field
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PressableField
        {...field}
        text={options.find((option) => option.value === value)?.label}
        placeholder={placeholder ?? t('common.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={field.label}
          options={options}
          value={value}
          emptyTitle={emptyTitle}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
