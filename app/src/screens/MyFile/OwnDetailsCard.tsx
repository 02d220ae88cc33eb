import { formatDate } from '@mesura/domain/dates';
import { AppText, Card, Columns, LabelledValue, QueryView } from '../../components';
import { usePatientId } from '../../hooks/usePatientId';
import { usePatient } from '../../hooks/usePatients';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';

export function OwnDetailsCard() {
  const { t } = useTranslation();
  const language = useLanguage();
  const patientQuery = usePatient(usePatientId());
  return (
    <Card title={t('myFile.details')}>
      <QueryView query={patientQuery}>
        {({ name, birthDate, sex, email, phone }) => (
          <>
            <Columns minWidth={120}>
              <LabelledValue label={t('common.fullName')} value={name} />
              <LabelledValue label={t('patients.birthDate')} value={birthDate && formatDate(birthDate, language)} />
              <LabelledValue label={t('patients.sex')} value={sex && t(`patients.sexes.${sex}`)} />
              <LabelledValue label={t('patients.phone')} value={phone} />
            </Columns>
            <LabelledValue label={t('common.email')} value={email} />
          </>
        )}
      </QueryView>
      <AppText variant="caption" color="muted">
        {t('myFile.detailsHint')}
      </AppText>
    </Card>
  );
}
