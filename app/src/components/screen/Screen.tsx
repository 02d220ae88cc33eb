import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { ContentWidthContext, useColumnStyle } from './ScrollContent';
import { StatusBanner } from './StatusBanner';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** The widest that the header and the content become. */
  maxWidth?: number;
}

function HeaderArea({ children }: PropsWithChildren) {
  const paddingTop = useIsWide() ? spacing.xl : spacing.md;
  return (
    <View style={[styles.headerArea, useColumnStyle(), { paddingTop }]}>
      {children}
      <StatusBanner />
    </View>
  );
}

/** The frame of a screen: safe area, keyboard avoidance, a fixed header, and the offline or read-only banner. */
export function Screen({ header, maxWidth = sizes.pageWidth, children }: ScreenProps) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <ContentWidthContext value={maxWidth}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      >
        <HeaderArea>{header}</HeaderArea>
        {children}
      </KeyboardAvoidingView>
    </ContentWidthContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  headerArea: { gap: spacing.sm, paddingBottom: spacing.md },
});
