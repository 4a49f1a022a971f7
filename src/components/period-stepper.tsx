import { View } from 'react-native';

import { IconButton } from './button';
import { joinClasses } from './class-names';
import { Text } from './text';

interface PeriodStepperProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  onStep(direction: 1 | -1): void;
  className?: string;
}

/** A week's or month's title between the buttons for the previous and the next one. */
export function PeriodStepper({ title, previousLabel, nextLabel, onStep, className }: PeriodStepperProps) {
  return (
    <View className={joinClasses('flex-row items-center', className)}>
      <IconButton icon="chevron-back" variant="ghost" label={previousLabel} onPress={() => onStep(-1)} />
      <Text aria-live="polite" weight="heavy" className="flex-1 text-center">
        {title}
      </Text>
      <IconButton icon="chevron-forward" variant="ghost" label={nextLabel} onPress={() => onStep(1)} />
    </View>
  );
}
