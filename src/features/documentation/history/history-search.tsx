import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/button';
import { Chip, ChipRow } from '@/components/chip';
import { SearchField } from '@/components/text-field';

import { documentationTypes } from '../documentation-types';
import type { HistoryFilter } from './history-rows';

const filters: HistoryFilter[] = ['all', 'drafts', ...documentationTypes, 'concerns', 'time'];

interface HistorySearchProps {
  searchText: string;
  filter: HistoryFilter;
  onChangeText(searchText: string): void;
  onChangeFilter(filter: HistoryFilter): void;
  onClose(): void;
}

export function HistorySearch({
  searchText,
  filter,
  onChangeText,
  onChangeFilter,
  onClose,
}: HistorySearchProps) {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row items-center gap-2.5">
        <View className="flex-1">
          <SearchField
            value={searchText}
            onChange={onChangeText}
            placeholder={t('documentation.history.search')}
          />
        </View>
        <IconButton icon="close" label={t('documentation.history.closeSearch')} onPress={onClose} />
      </View>
      <ChipRow>
        {filters.map((name) => (
          <Chip
            key={name}
            label={t(`documentation.history.filters.${name}`)}
            isSelected={name === filter}
            onPress={() => onChangeFilter(name)}
          />
        ))}
      </ChipRow>
    </>
  );
}
