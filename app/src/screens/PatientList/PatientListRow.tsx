import type { PatientRow } from '@mesura/domain/patients';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Avatar, Pill, Touchable } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { useLastVisitText } from '../../hooks/useLastVisitText';
import { useOpenPatient } from '../../navigation/useOpenPatient';
import { styles } from './styles';

const STATUS_TONES = { pending: 'info', linked: 'accent', unlinked: 'neutral', transferred: 'neutral' } as const;

export function PatientListRow({ patient, isSelected }: { patient: PatientRow; isSelected: boolean }) {
  const { t } = useTranslation();
  const openPatient = useOpenPatient();
  const isTransferred = patient.status === 'transferred';
  const lastVisitText = useLastVisitText(isTransferred ? null : patient.lastVisit);
  const content = (
    <>
      <Avatar name={patient.name} />
      <View style={layoutStyles.fill}>
        <AppText variant="strong" numberOfLines={2}>
          {patient.name}
        </AppText>
        {!isTransferred && (
          <AppText variant="caption" color="muted">
            {lastVisitText}
          </AppText>
        )}
      </View>
      <Pill tone={STATUS_TONES[patient.status]} label={t(`patients.status.${patient.status}`)} />
    </>
  );

  if (isTransferred) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={() => openPatient(patient.id)} style={[styles.row, isSelected && styles.selectedRow]}>
      {content}
    </Touchable>
  );
}
