import { Pressable, ScrollView, View } from 'react-native';

import { useDevice } from '@/device/device-context';

import { joinClasses } from './class-names';
import { Text } from './text';
import { useHasLargeText } from './use-has-large-text';

interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** Scrolls sideways when the labels do not fit, so that none is cut. With large text it wraps instead. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const device = useDevice();
  const hasLargeText = useHasLargeText();
  const segments = options.map((option) => {
    const isSelected = option.value === value;
    return (
      <Pressable
        key={option.value}
        role="tab"
        aria-selected={isSelected}
        onPress={() => {
          device.playHaptic('selection');
          onChange(option.value);
        }}
        className="min-h-11 grow p-[3px] active:opacity-70"
      >
        <View
          className={joinClasses(
            'grow items-center justify-center rounded-[11px] border px-1.5 py-1',
            isSelected ? 'border-border bg-surface' : 'border-transparent bg-transparent',
          )}
        >
          <Text variant="caption" weight="bold" color={isSelected ? 'foreground' : 'foreground-muted'}>
            {option.label}
          </Text>
        </View>
      </Pressable>
    );
  });
  return (
    <View role="tablist" className="overflow-hidden rounded-control bg-surface-muted">
      {hasLargeText ? (
        <View className="flex-row flex-wrap">{segments}</View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow"
        >
          {segments}
        </ScrollView>
      )}
    </View>
  );
}
