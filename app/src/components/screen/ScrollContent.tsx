import { createContext, type PropsWithChildren, useContext } from 'react';
import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutStyles } from '../../constants/layoutStyles';
import { sizes, spacing } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';

/** The height that a floating tab bar covers at the bottom of the screen. */
export const TabBarInsetContext = createContext(0);

export const ContentWidthContext = createContext<number>(sizes.pageWidth);

/** Returns the distance from the bottom edge at which content clears the home indicator and the tab bar. */
export function useBottomInset(): number {
  return useSafeAreaInsets().bottom + useContext(TabBarInsetContext) + spacing.lg;
}

/** Returns the style of the centred column in which a screen's header and content align. */
export function useColumnStyle(): ViewStyle {
  const paddingHorizontal = useIsWide() ? spacing.xl : spacing.lg;
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: useContext(ContentWidthContext) + 2 * paddingHorizontal,
    paddingHorizontal,
  };
}

/** Returns the bottom padding of scrolling content, such as the `contentContainerStyle` of a `LongList`. */
export function useBottomPadding(hasFloatingButton = false): ViewStyle {
  return { paddingBottom: useBottomInset() + (hasFloatingButton ? sizes.floatingButton + spacing.md : 0) };
}

/** The scrolling body of a screen: a column of cards. */
export function ScrollContent({ children }: PropsWithChildren) {
  const columnStyle = useColumnStyle();
  const bottomPadding = useBottomPadding();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, layoutStyles.column, columnStyle, bottomPadding]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
