import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList, Platform, View, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScrollView } from './form-scroll-view';
import { Column, Row } from './layout';
import { MessageBar } from './message-bar';
import { BackButton, GetHelpButton, ScreenTitle } from './screen-header';
import { Text } from './text';
import { TARGET_SIZE, useTheme } from './theme/theme';
import { useIsKeyboardVisible } from './use-is-keyboard-visible';
import { useScreenFocus } from './use-screen-focus';

const MAX_WIDTHS = { reading: 680, full: 1080 };
const CONTENT_STYLE = { flexGrow: 1, paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16 };
/** Safari cannot scroll an area by keyboard unless it takes the focus or holds a control. */
export const SCROLL_TAB_INDEX = Platform.OS === 'web' ? 0 : undefined;

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** `tab` and `root` have no Back button. `focus` shows the title as a small centred caption. */
  kind?: 'tab' | 'root' | 'page' | 'focus';
  /** `full` is for grids and `TwoColumns`. */
  width?: keyof typeof MAX_WIDTHS;
  /** A `MainButton`, for a screen used in distress. It stays in view at any text size. */
  mainAction?: ReactNode;
  /** Actions that stay in view, unless large text needs the space; then they scroll. */
  footer?: ReactNode;
  /** Replaces leaving the screen, for Back and Android's back button. It turns off iOS's swipe. */
  onBack?: () => unknown;
  /** Only the Crisis screen hides Get help. */
  hidesGetHelp?: boolean;
  children?: ReactNode;
}

function FocusedMessageBar() {
  return useIsFocused() && <MessageBar />;
}

/** The fixed parts of a screen. `children` gets the parts that belong inside the scrolling area. */
export function ScreenFrame({
  title,
  subtitle,
  kind = 'page',
  width = 'reading',
  mainAction,
  footer,
  onBack,
  hidesGetHelp,
  showsButtons = true,
  children,
}: Omit<ScreenProps, 'children'> & {
  /** If false, the header keeps its height. */
  showsButtons?: boolean;
  children: (heading: ReactNode, footer: ReactNode) => ReactNode;
}) {
  const { colors, isWide, isLargeText } = useTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const screenRef = useScreenFocus();
  const pinnedFooter = !isLargeText && footer;
  const hasBack = kind === 'page' || kind === 'focus';
  const isTitleInHeader = !hasBack && !isLargeText;
  const hasTabBarBelow = kind === 'tab' && !isWide;
  const heading =
    kind === 'focus' ? (
      <Text centered variant="label" headingLevel={1}>
        {title}
      </Text>
    ) : (
      <ScreenTitle title={title} subtitle={subtitle} />
    );

  return (
    <View
      ref={screenRef}
      style={{ flex: 1, alignItems: 'center', backgroundColor: colors.background }}
    >
      <View
        style={{
          flex: 1,
          width: '100%',
          maxWidth: MAX_WIDTHS[width],
          paddingBottom: hasTabBarBelow || isKeyboardVisible ? 0 : insets.bottom,
        }}
      >
        <Row style={{ paddingHorizontal: 16, paddingTop: isWide ? 24 : 12, paddingBottom: 8 }}>
          {!showsButtons && <View style={{ height: TARGET_SIZE.small }} />}
          {showsButtons && hasBack && <BackButton onBack={onBack} />}
          {isTitleInHeader && heading}
          {showsButtons && !hidesGetHelp && <GetHelpButton />}
        </Row>
        {children(
          !isTitleInHeader && heading,
          isLargeText && !!footer && <Column gap={8}>{footer}</Column>,
        )}
        <FocusedMessageBar />
        {(!!mainAction || !!pinnedFooter) && (
          <Column gap={8} style={{ paddingHorizontal: 16, paddingTop: 8, paddingBottom: 12 }}>
            {mainAction}
            {pinnedFooter}
          </Column>
        )}
      </View>
    </View>
  );
}

/** A new `contentKey` remounts the content, scrolled to its top. */
export function Screen({
  children,
  contentKey,
  ...frameProps
}: ScreenProps & { contentKey?: string }) {
  return (
    <ScreenFrame {...frameProps}>
      {(heading, footer) => (
        <FormScrollView
          key={contentKey}
          tabIndex={SCROLL_TAB_INDEX}
          contentContainerStyle={[CONTENT_STYLE, { gap: 16 }]}
        >
          {heading}
          {children}
          {footer}
        </FormScrollView>
      )}
    </ScreenFrame>
  );
}

interface ListScreenProps<Item> extends ScreenProps {
  list: FlatListProps<Item>;
  /** Leaves no gap between the items, which are `ListSegment`s. */
  isJoined?: boolean;
}

/** A screen whose main content is a virtualized list. `children` goes above the items. */
export function ListScreen<Item>({
  children,
  list,
  isJoined,
  ...frameProps
}: ListScreenProps<Item>) {
  return (
    <ScreenFrame {...frameProps}>
      {(heading, footer) => (
        <FlatList
          // FlatList cannot change its column count while it is mounted.
          key={list.numColumns}
          tabIndex={SCROLL_TAB_INDEX}
          // Android's default detaches a field that the keyboard pushes out of view, which blurs it.
          removeClippedSubviews={false}
          // The default renders 21 screens of rows.
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[CONTENT_STYLE, !isJoined && { gap: 12 }]}
          ListHeaderComponentStyle={isJoined && { paddingBottom: 16 }}
          ListFooterComponentStyle={isJoined && { paddingTop: 16 }}
          ListHeaderComponent={
            <Column gap={16}>
              {heading}
              {children}
            </Column>
          }
          ListFooterComponent={<>{footer}</>}
          {...list}
        />
      )}
    </ScreenFrame>
  );
}
