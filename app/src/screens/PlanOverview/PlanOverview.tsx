import { describePlanVersion } from '@mesura/domain/plans';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText, Button, Card, EmptyState, Pill, QueryView } from '../../components';
import { PlanAllergyAlert } from '../../components/plan/PlanAllergyAlert';
import { PlanFileButtons } from '../../components/plan/PlanFileButtons';
import { layoutStyles } from '../../constants/layoutStyles';
import { usePatientId } from '../../hooks/usePatientId';
import { useCurrentPlan, useHasPlanDraft } from '../../hooks/usePlans';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { EarlierVersions } from './EarlierVersions';
import { PublishedMenus } from './PublishedMenus';

export function PlanOverview() {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const patientId = usePatientId();
  const query = useCurrentPlan(patientId);
  const hasDraft = useHasPlanDraft(patientId);
  const labelWithoutDraft = t(query.data ? 'plans.edit' : 'plans.create');
  const editorButton = (
    <Button
      icon="pencil-outline"
      label={hasDraft ? t('plans.continueDraft') : labelWithoutDraft}
      {...guardWrite(() => navigation.navigate('PlanEditor', { patientId }))}
    />
  );
  return (
    <QueryView query={query}>
      {(plan) =>
        plan ? (
          <>
            <PlanAllergyAlert />
            <Card tone="accent" title={t('plans.inForce')} action={<PlanFileButtons version={plan} />}>
              <AppText variant="small" color="secondary">
                {describePlanVersion(plan, language)}
              </AppText>
              {plan.content.notes !== '' && <AppText variant="small">{plan.content.notes}</AppText>}
              <View style={layoutStyles.wrappingRow}>
                {editorButton}
                {hasDraft && <Pill tone="warning" icon="pencil-outline" label={t('plans.hasDraft')} />}
              </View>
            </Card>
            <PublishedMenus plan={plan} />
            <EarlierVersions />
          </>
        ) : (
          <EmptyState
            icon="silverware-fork-knife"
            title={t(hasDraft ? 'plans.unpublishedTitle' : 'plans.emptyTitle')}
            message={t(hasDraft ? 'plans.unpublishedMessage' : 'plans.emptyForNutritionist')}
          >
            {editorButton}
          </EmptyState>
        )
      }
    </QueryView>
  );
}
