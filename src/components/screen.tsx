import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { createContext, use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ButtonRow, IconButton } from './button';
import { SyncRefreshControl } from './sync-refresh-control';
import { Text } from './text';

const PAGE_MARGIN = 16;
/** The header does not scroll, and shares its line with buttons. */
const MAX_HEADER_FONT_SCALE = 1.3;

const BottomPaddingContext = createContext(PAGE_MARGIN);

/** The padding that keeps the end of a scrolling list clear of the home bar. */
export function useContentBottomPadding(): number {
  return use(BottomPaddingContext);
}

interface ScreenProps {
  title?: string;
  /** Replaces the title, for a header with an avatar or a greeting. */
  titleContent?: ReactNode;
  /** The button before the title. Tabs have none and get the large title; other screens default to `back`. */
  leading?: 'back' | 'close' | 'none';
  /** IconButtons or a pill after the title. */
  actions?: ReactNode;
  /** Stays below the header while the content scrolls. */
  toolbar?: ReactNode;
  /** A row of buttons that stays at the bottom, above the keyboard. Give them `flex-1`. */
  footer?: ReactNode;
  /** `scroll` adds margins, gaps and keyboard avoidance. `fill` leaves all three to a list or a canvas. */
  layout?: 'scroll' | 'fill';
  isRefreshable?: boolean;
  children: ReactNode;
}

export function Screen({
  toolbar,
  footer,
  layout = 'scroll',
  isRefreshable,
  children,
  ...headerProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isTab ? 0 : insets.bottom;
  const paddingBottom = PAGE_MARGIN + (footer ? 0 : bottomInset);

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <ScreenHeader {...headerProps} leading={headerProps.leading ?? (isTab ? 'none' : 'back')} />
      {toolbar && <View className="gap-3 px-4 pb-3">{toolbar}</View>}
      {layout === 'fill' ? (
        <BottomPaddingContext value={paddingBottom}>
          <View className="flex-1">{children}</View>
        </BottomPaddingContext>
      ) : (
        <KeyboardAwareScrollView
          bottomOffset={(footer ? footerHeight : 0) + PAGE_MARGIN}
          keyboardShouldPersistTaps="handled"
          // On iOS, nothing else closes the keyboard of the rich-text editor.
          keyboardDismissMode="interactive"
          refreshControl={isRefreshable ? <SyncRefreshControl /> : undefined}
          style={{ flex: 1 }}
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <View className="grow gap-3 px-4" style={{ paddingBottom }}>
            {children}
          </View>
        </KeyboardAwareScrollView>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <ButtonRow
            className="border-t border-border bg-surface px-4 pt-3"
            style={{ paddingBottom: bottomInset + 12 }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </ButtonRow>
        </KeyboardStickyView>
      )}
    </View>
  );
}

function ScreenHeader({
  title,
  titleContent,
  leading,
  actions,
}: Pick<ScreenProps, 'title' | 'titleContent' | 'leading' | 'actions'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-16 flex-row items-center gap-2.5 px-4 pb-3 pt-2">
      {leading === 'back' && (
        <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
      )}
      {leading === 'close' && (
        <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />
      )}
      <View className="flex-1">
        {titleContent ??
          (!!title && (
            <Text
              role="heading"
              variant={leading === 'none' ? 'title' : 'heading'}
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {title}
            </Text>
          ))}
      </View>
      {actions}
    </View>
  );
}
