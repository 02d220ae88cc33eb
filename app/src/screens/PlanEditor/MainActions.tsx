import { hasFoods } from '@mesura/domain/plans';
import { View } from 'react-native';
import { Button } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useTranslation } from '../../i18n/LanguageProvider';
import { useEditor } from './editorContext';
import { styles } from './styles';

export function MainActions({ onFit, onPublish }: { onFit(): void; onPublish(): void }) {
  const { t } = useTranslation();
  const guardWrite = useWriteGuard();
  const isEmpty = !hasFoods(useEditor().content);

  function buildProps(action: () => void) {
    const { disabled, onPress } = guardWrite(action);
    return { disabled: disabled || isEmpty, onPress, style: styles.mainAction };
  }

  return (
    <View style={layoutStyles.row}>
      <Button variant="secondary" icon="scale-balance" label={t('planEditor.fit')} {...buildProps(onFit)} />
      <Button label={t('planEditor.publish')} {...buildProps(onPublish)} />
    </View>
  );
}
