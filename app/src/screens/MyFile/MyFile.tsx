import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../auth/useAccount';
import { Columns, IconButton, Screen, ScreenHeader, ScrollContent } from '../../components';
import { useTranslation } from '../../i18n/LanguageProvider';
import { GoalListCard } from '../Goals/GoalListCard';
import { EvaluationSection } from './EvaluationSection';
import { FileHistoryCard } from './FileHistoryCard';
import { FileLinksCard } from './FileLinksCard';
import { OwnDetailsCard } from './OwnDetailsCard';
import { ProgressSection } from './ProgressSection';

export function MyFile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nutritionist } = useAccount();
  const header = (
    <ScreenHeader
      title={t('tabs.MyFile.title')}
      subtitle={nutritionist ? t('myFile.heldBy', { name: nutritionist.practiceName }) : undefined}
    >
      <IconButton
        icon="tray-arrow-down"
        label={t('myFile.export')}
        onPress={() => navigation.navigate('PatientReport')}
      />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <ScrollContent>
        <ProgressSection />
        <Columns minWidth={320}>
          <GoalListCard />
          <FileLinksCard />
        </Columns>
        <EvaluationSection />
        <Columns minWidth={320}>
          <OwnDetailsCard />
          <FileHistoryCard />
        </Columns>
      </ScrollContent>
    </Screen>
  );
}
