import { listCurrentGoals } from '@mesura/domain/goals';
import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../auth/useAccount';
import { AppText, Button, Card, Columns, Screen, ScreenHeader, ScrollContent } from '../../components';
import { PlanAllergyAlert } from '../../components/plan/PlanAllergyAlert';
import { useTranslation } from '../../i18n/LanguageProvider';
import { GoalListCard } from '../Goals/GoalListCard';
import { NoticesButton } from '../Notices';
import { LatestRecommendationCard } from './LatestRecommendationCard';
import { NextAppointmentCard } from './NextAppointmentCard';
import { styles } from './styles';
import { TodayCard } from './TodayCard';

export function PatientHome() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, nutritionist } = useAccount();
  const header = (
    <ScreenHeader
      avatarName={user.name}
      title={t('patients.greeting', { name: user.name.split(' ')[0] })}
      subtitle={nutritionist?.practiceName}
    >
      <NoticesButton />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <ScrollContent>
        <PlanAllergyAlert />
        <Columns minWidth={320}>
          <>
            {nutritionist ? (
              <NextAppointmentCard />
            ) : (
              <Card tone="warning" title={t('link.noNutritionistTitle')}>
                <AppText color="secondary">{t('link.noNutritionistMessage')}</AppText>
                <Button
                  label={t('link.title')}
                  onPress={() => navigation.navigate('LinkNutritionist')}
                  style={styles.linkButton}
                />
              </Card>
            )}
            <TodayCard />
          </>
          <>
            <GoalListCard selectGoals={listCurrentGoals} />
            <LatestRecommendationCard />
          </>
        </Columns>
      </ScrollContent>
    </Screen>
  );
}
