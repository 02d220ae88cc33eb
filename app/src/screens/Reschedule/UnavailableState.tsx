import { StackActions, useNavigation } from '@react-navigation/native';
import { Button, EmptyState } from '../../components';
import { useTranslation } from '../../i18n/LanguageProvider';

export function UnavailableState({ title, message }: { title?: string; message: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon="calendar-remove-outline" title={title ?? t('appointments.cannotMoveTitle')} message={message}>
      <Button
        variant="secondary"
        label={t('appointments.seeVisits')}
        onPress={() => navigation.dispatch(StackActions.popTo('PatientVisits'))}
      />
    </EmptyState>
  );
}
