import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useTranslation } from '../../i18n/LanguageProvider';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Columns } from '../Columns';
import type { Confirmation } from './useOverlay';

interface ConfirmationDialogProps extends Confirmation {
  onAnswer(isConfirmed: boolean): void;
}

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmationDialogProps) {
  const { t } = useTranslation();
  const dialog = (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText color="secondary">{message}</AppText>
        <Columns minWidth={140}>
          <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={() => onAnswer(false)} />
          <Button variant={isDestructive ? 'danger' : 'primary'} label={confirmLabel} onPress={() => onAnswer(true)} />
        </Columns>
      </ScrollView>
    </View>
  );
  // iOS fails to dismiss a modal together with the sheet that presents it, so there the dialog is a plain overlay.
  if (Platform.OS === 'ios') {
    return dialog;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
    >
      {dialog}
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 420,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.lg, padding: spacing.xl },
});
