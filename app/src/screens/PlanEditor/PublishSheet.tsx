import { describeAllergies } from '@mesura/domain/evaluations';
import { formatNutrient } from '@mesura/domain/nutrients';
import {
  createConfirmationSchema,
  describeAllergenFlag,
  describeTargetMiss,
  formatWeekdays,
  isServedMenu,
  listAllergenFlags,
  listTargetMisses,
  listUnassignedWeekdays,
  type Menu,
  removeUnservedMenus,
  sumServingAmounts,
} from '@mesura/domain/plans';
import { useNavigation } from '@react-navigation/native';
import {
  AppText,
  Banner,
  Checkbox,
  DividedList,
  FieldFrame,
  FormSheet,
  LabelledValue,
  ListRow,
  useOverlay,
  useSchemaForm,
} from '../../components';
import { useClientId } from '../../hooks/useClientId';
import { usePatientId } from '../../hooks/usePatientId';
import { usePublishPlan } from '../../hooks/usePlans';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { useEditor } from './editorContext';

function MenuSummaryRow({ menu }: { menu: Menu }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { target } = useEditor();
  if (!isServedMenu(menu)) {
    return <ListRow title={menu.name} subtitle={t('planEditor.menuOmitted')} isDestructive />;
  }
  const misses = target ? listTargetMisses(menu, target).map((miss) => describeTargetMiss(miss, language)) : [];
  return (
    <ListRow
      title={menu.name}
      subtitle={[formatWeekdays(menu.weekdays, language), ...misses].join(' · ')}
      trailing={
        <AppText color={misses.length > 0 ? 'warning' : 'secondary'}>
          {formatNutrient('kcal', sumServingAmounts(menu.items, 'kcal'), language)}
        </AppText>
      }
    />
  );
}

export function PublishSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { showToast } = useOverlay();
  const id = useClientId();
  const { mutateAsync: publishPlan } = usePublishPlan(usePatientId());
  const { store, content, allergies } = useEditor();
  const servedContent = removeUnservedMenus(content);
  const freeWeekdays = formatWeekdays(listUnassignedWeekdays(servedContent.menus), language);
  const flags = listAllergenFlags(servedContent, allergies);
  const conflicts = flags.filter(({ kind }) => kind === 'conflict');
  const uncheckedNames = flags.filter(({ kind }) => kind === 'unchecked').map(({ food }) => food.name[language]);

  const form = useSchemaForm({
    schema: createConfirmationSchema(servedContent, allergies),
    defaultValues: { confirmedFoodIds: [] },
    async onSubmit(confirmation) {
      await store.publishDraft((draftRevision) =>
        publishPlan({ ...confirmation, id, content, reviewedAllergies: allergies, draftRevision }),
      );
      showToast({ message: t('planEditor.published') });
      navigation.goBack();
    },
  });
  const confirmedIds = form.watch('confirmedFoodIds');

  function setConfirmed(foodId: string, isConfirmed: boolean) {
    const foodIds = isConfirmed ? [...confirmedIds, foodId] : confirmedIds.filter((other) => other !== foodId);
    form.setValue('confirmedFoodIds', foodIds, { shouldValidate: form.errorMessage !== undefined });
  }

  return (
    <FormSheet
      form={form}
      title={t('planEditor.publishPlan')}
      submitLabel={t('planEditor.publishPlan')}
      onClose={onClose}
    >
      <AppText variant="small" color="secondary">
        {t('planEditor.publishHint')}
      </AppText>
      <LabelledValue label={t('planEditor.allergies')} value={describeAllergies(allergies, language)} />
      {conflicts.length > 0 && (
        <FieldFrame label={t('planEditor.confirmAllergens')}>
          {conflicts.map((flag) => (
            <Checkbox
              key={flag.food.id}
              label={`${flag.food.name[language]} · ${describeAllergenFlag(flag, language)}`}
              isChecked={confirmedIds.includes(flag.food.id)}
              onChange={(isChecked) => setConfirmed(flag.food.id, isChecked)}
            />
          ))}
        </FieldFrame>
      )}
      {allergies.freeText !== null && <Banner tone="warning" message={t('planEditor.freeTextUnchecked')} />}
      {uncheckedNames.length > 0 && (
        <Banner tone="warning" message={t('planEditor.uncheckedFoods', { names: uncheckedNames.join('; ') })} />
      )}
      <DividedList>
        {content.menus.map((menu) => (
          <MenuSummaryRow key={menu.id} menu={menu} />
        ))}
      </DividedList>
      {freeWeekdays !== '' && <Banner message={t('planEditor.freeWeekdays', { weekdays: freeWeekdays })} />}
    </FormSheet>
  );
}
