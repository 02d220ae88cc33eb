import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../auth/useAccount';
import { Card, ListRow } from '../../components';
import { useTranslation } from '../../i18n/LanguageProvider';
import { styles } from './styles';

export function PatientMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nutritionist } = useAccount();
  return (
    <Card style={styles.menu}>
      <ListRow
        icon="link-variant"
        title={t('link.title')}
        subtitle={nutritionist && t('link.currentNutritionist', { name: nutritionist.name })}
        onPress={() => navigation.navigate('LinkNutritionist')}
      />
    </Card>
  );
}
