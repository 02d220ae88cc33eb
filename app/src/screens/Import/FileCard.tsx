import { AppText, Button, Card, Icon } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { colors } from '../../constants/theme';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useTranslation } from '../../i18n/LanguageProvider';
import { styles } from './styles';

interface FileCardProps {
  fileName: string;
  onChooseFile(): Promise<void>;
}

export function FileCard({ fileName, onChooseFile }: FileCardProps) {
  const { t } = useTranslation();
  const guardWrite = useWriteGuard();
  return (
    <Card style={[layoutStyles.row, styles.fileCard]}>
      <Icon name="file-table-outline" color={colors.accent} />
      <AppText variant="strong" numberOfLines={2} style={layoutStyles.fill}>
        {fileName}
      </AppText>
      <Button
        variant="text"
        label={t('imports.changeFile')}
        aria-label={t('imports.changeFileLabel')}
        {...guardWrite(onChooseFile)}
      />
    </Card>
  );
}
