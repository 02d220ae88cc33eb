import type { AttentionReason, PatientAttention } from '@mesura/domain/attention';
import { View } from 'react-native';
import { AppText, Button, DividedList, Icon, IconButton } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { tones } from '../../constants/theme';
import { useTranslation } from '../../i18n/LanguageProvider';
import { REASON_APPEARANCES } from './reasonAppearances';
import { styles } from './styles';
import type { ReasonActions } from './useReasonActions';
import type { ReasonTexts } from './useReasonTexts';

interface ReasonListProps {
  attention: PatientAttention;
  texts: ReasonTexts;
  actions: ReasonActions;
}

function ReasonRow({
  reason,
  attention: { patientId },
  texts,
  actions,
}: ReasonListProps & { reason: AttentionReason }) {
  const { t } = useTranslation();
  const { icon, tone } = REASON_APPEARANCES[reason.kind];
  return (
    <View style={styles.reason}>
      <Icon name={icon} size={20} color={tones[tone].color} />
      <View style={layoutStyles.fill}>
        <AppText variant="small">{texts.formatDescription(reason)}</AppText>
        <Button
          variant="text"
          label={t(`attention.actions.${reason.kind}`)}
          style={styles.resolveButton}
          {...actions.getResolveProps(patientId, reason.kind)}
        />
      </View>
      <IconButton
        icon="alarm-snooze"
        label={t('attention.snooze', { reason: texts.formatLabel(reason) })}
        {...actions.getSnoozeProps(patientId, reason.kind)}
      />
    </View>
  );
}

export function ReasonList(props: ReasonListProps) {
  const { t } = useTranslation();
  const { attention, texts, actions } = props;
  return (
    <DividedList>
      {attention.reasons.map((reason, index) => (
        <ReasonRow key={`${reason.kind}-${index}`} reason={reason} {...props} />
      ))}
      {attention.snoozedReasons.map(({ reason, snoozedUntil }, index) => (
        <View key={`${reason.kind}-${index}`} style={layoutStyles.spacedRow}>
          <AppText variant="caption" color="muted">
            {t('attention.snoozedUntil', {
              reason: texts.formatLabel(reason),
              date: texts.formatShortDate(snoozedUntil),
            })}
          </AppText>
          <Button
            variant="text"
            label={t('attention.unsnooze')}
            {...actions.getUnsnoozeProps(attention.patientId, reason.kind)}
          />
        </View>
      ))}
    </DividedList>
  );
}
