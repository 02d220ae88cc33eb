import { View } from 'react-native';
import { describeError } from '../../api/errors';
import { AppText, Banner, Button, useBottomPadding, useColumnStyle } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { useIsWide } from '../../hooks/useIsWide';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useTranslation } from '../../i18n/LanguageProvider';
import { styles } from './styles';

interface ImportFooterProps {
  error: Error | null;
  problemCount: number;
  canSave: boolean;
  onSave(): void;
}

export function ImportFooter({ error, problemCount, canSave, onSave }: ImportFooterProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const columnStyle = useColumnStyle();
  const bottomPadding = useBottomPadding();
  const guardWrite = useWriteGuard();
  const { disabled, onPress } = guardWrite(onSave);
  return (
    <View style={[styles.footer, columnStyle, bottomPadding]}>
      {error && <Banner tone="danger" message={describeError(error)} />}
      <View style={isWide ? styles.wideActions : layoutStyles.compactColumn}>
        {problemCount > 0 && (
          <AppText variant="small" color="warning" align="center">
            {t('imports.problemCount', { count: problemCount })}
          </AppText>
        )}
        <Button
          label={t('imports.title')}
          disabled={disabled || !canSave}
          onPress={onPress}
          style={isWide && styles.wideSaveButton}
        />
      </View>
    </View>
  );
}
