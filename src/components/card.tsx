import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { joinClasses } from './class-names';

interface CardProps {
  children: ReactNode;
  /** For layout only, such as `gap-3`. */
  className?: string;
  onPress?(): void;
  isSelected?: boolean;
}

export function Card({ children, className, onPress, isSelected }: CardProps) {
  const cardClasses = joinClasses(
    'rounded-card border bg-surface p-4',
    isSelected ? 'border-primary' : 'border-border',
    className,
  );
  if (!onPress) return <View className={cardClasses}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={() => onPress()}
      className={joinClasses(cardClasses, 'active:opacity-70')}
    >
      {children}
    </Pressable>
  );
}

/** The one dark card of a screen. Its text uses `on-hero`, `on-hero-muted` and `accent`. */
export function HeroCard({ children, className }: Pick<CardProps, 'children' | 'className'>) {
  return (
    <View className={joinClasses('overflow-hidden rounded-hero bg-hero p-[18px]', className)}>
      <View
        pointerEvents="none"
        className="absolute -right-16 -top-24 h-72 w-72 rounded-full border-[32px] border-on-hero/5"
      />
      {children}
    </View>
  );
}

export function Divider() {
  return <View className="mx-4 h-px bg-border" />;
}

/** A card of a few rows with dividers. A list without an upper bound uses `CardList`. */
export function ListGroup({ children }: { children: ReactNode }) {
  return (
    <View className="overflow-hidden rounded-card border border-border bg-surface">
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
