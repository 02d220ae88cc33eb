import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import type { ToastContent } from './useOverlay';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

export function Toast({ content, onDismiss }: { content: ToastContent; onDismiss(): void }) {
  const { message, isError, action } = content;
  const bottom = useSafeAreaInsets().bottom + sizes.capsuleHeight + spacing.xl;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(content.message);
    const timer = setTimeout(onDismiss, content.action || content.isError ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [content, onDismiss]);

  function runAction() {
    onDismiss();
    return action?.onPress();
  }

  return (
    <View style={[styles.container, { bottom }]}>
      <View role={isError ? 'alert' : 'status'} style={[styles.toast, isError && styles.error]}>
        <View style={styles.message}>
          <AppText variant="small">{message}</AppText>
        </View>
        {action && <Button variant="text" label={action.label} onPress={runAction} />}
      </View>
    </View>
  );
}

// Only the action receives touches, so a toast never blocks the control under it.
const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.divider,
    pointerEvents: 'box-none',
  },
  error: { borderColor: colors.danger },
  message: { flexShrink: 1, paddingVertical: spacing.md, pointerEvents: 'none' },
});
