import type { PatientAttention, ReasonKind } from '@mesura/domain/attention';
import type { IconName } from '../../components';
import type { Tone } from '../../constants/theme';

export const REASON_APPEARANCES: Record<ReasonKind, { tone: Tone; icon: IconName }> = {
  rapidWeightChange: { tone: 'danger', icon: 'scale-bathroom' },
  missedVisit: { tone: 'warning', icon: 'calendar-remove-outline' },
  diaryQuiet: { tone: 'warning', icon: 'food-apple-outline' },
  goalReversing: { tone: 'warning', icon: 'arrow-u-left-top' },
  goalOverdue: { tone: 'warning', icon: 'clock-alert-outline' },
  noNextVisit: { tone: 'warning', icon: 'calendar-blank-outline' },
  inviteExpiring: { tone: 'info', icon: 'email-outline' },
  goalReached: { tone: 'accent', icon: 'trophy-outline' },
};

export function getAttentionTone({ reasons: [topReason] }: PatientAttention): Tone {
  return topReason ? REASON_APPEARANCES[topReason.kind].tone : 'neutral';
}
