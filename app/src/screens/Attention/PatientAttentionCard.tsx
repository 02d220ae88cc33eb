import { Card } from '../../components';
import { usePatientAttention } from '../../hooks/useAttention';
import { usePatientId } from '../../hooks/usePatientId';
import { getAttentionTone } from './reasonAppearances';
import { ReasonList } from './ReasonList';
import { styles } from './styles';
import { useReasonActions } from './useReasonActions';
import { useReasonTexts } from './useReasonTexts';

export function PatientAttentionCard() {
  const { data: attention } = usePatientAttention(usePatientId());
  const texts = useReasonTexts();
  const actions = useReasonActions();
  return (
    <>
      {attention && attention.reasons.length > 0 && (
        <Card tone={getAttentionTone(attention)} style={styles.card}>
          <ReasonList attention={attention} texts={texts} actions={actions} />
        </Card>
      )}
      {actions.bookingSheet}
    </>
  );
}
