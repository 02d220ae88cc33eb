import { type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutStyles } from '../constants/layoutStyles';
import { colors, radii, spacing } from '../constants/theme';
import { useIsWide } from '../hooks/useIsWide';
import { useTranslation } from '../i18n/LanguageProvider';
import { useIsScreenFocused } from '../navigation/useIsScreenFocused';
import { useServices } from '../platform/useServices';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useOverlayHost } from './overlay/OverlayProvider';

const ENTRY_OFFSET = 48;
const ENTRY_DURATION_MS = 140;

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  /** Stays visible under the content and above the keyboard. */
  footer?: ReactNode;
  /** Takes the full height and does not scroll, for content that has its own list. */
  isFullHeight?: boolean;
}

/** A bottom sheet on a phone and a dialog on a wide screen. It is open for as long as it is mounted. */
export function Sheet({ title, onClose, footer, isFullHeight, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isScreenFocused = useIsScreenFocused();
  const { overlays, isCovered } = useOverlayHost(isScreenFocused);
  const { SlidingView } = useServices();

  // The modal itself is not animated: iOS cannot present one sheet while another is being dismissed.
  return (
    <Modal
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      // A phone hides a covered modal from screen readers by itself.
      aria-hidden={Platform.OS === 'web' && isCovered}
      onRequestClose={onClose}
    >
      <View
        style={[StyleSheet.absoluteFill, styles.backdrop]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, isWide && styles.wideContainer, { paddingTop: insets.top + spacing.xl }]}
      >
        <SlidingView
          axis="Y"
          offset={0}
          initialOffset={ENTRY_OFFSET}
          durationMs={ENTRY_DURATION_MS}
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isWide && styles.wideSheet,
            isFullHeight && layoutStyles.fill,
            { paddingBottom: insets.bottom },
          ]}
        >
          <View style={[layoutStyles.spacedRow, styles.header]}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {isFullHeight ? (
            <View style={[layoutStyles.fill, styles.content]}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </SlidingView>
      </KeyboardAvoidingView>
      {overlays}
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  wideContainer: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  wideSheet: { marginBottom: spacing.xl, borderRadius: radii.sheet },
  header: { paddingVertical: spacing.sm, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
