import { formatVisitTime } from '@mesura/domain/appointments';
import type { Notice, NoticeContent } from '@mesura/domain/notices';
import { View } from 'react-native';
import { AppText, Icon, type IconName, Touchable } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { type Tone, tones } from '../../constants/theme';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { describeNotice } from '../../notifications/describeNotice';
import { styles } from './styles';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

const APPEARANCES: Record<NoticeContent['kind'], Appearance> = {
  appointmentBooked: { icon: 'calendar-plus', tone: 'info' },
  appointmentMoved: { icon: 'calendar-arrow-right', tone: 'warning' },
  appointmentUpdated: { icon: 'calendar-edit', tone: 'info' },
  appointmentCancelled: { icon: 'calendar-remove', tone: 'danger' },
  appointmentReminder: { icon: 'bell-ring', tone: 'info' },
  patientLinked: { icon: 'account-check', tone: 'accent' },
  diaryCommented: { icon: 'comment-text', tone: 'accent' },
  recommendationPublished: { icon: 'lightbulb-on', tone: 'warning' },
  planPublished: { icon: 'silverware-fork-knife', tone: 'accent' },
  patientTransferredIn: { icon: 'account-arrow-left', tone: 'accent' },
  patientTransferredOut: { icon: 'account-arrow-right', tone: 'neutral' },
  patientAccountDeleted: { icon: 'account-remove', tone: 'neutral' },
  practiceClosed: { icon: 'door-closed', tone: 'warning' },
};

function getAppearance(content: NoticeContent): Appearance {
  const isUnexpectedAccount = content.kind === 'patientLinked' && !content.isInvitedEmail;
  return isUnexpectedAccount ? { icon: 'account-alert', tone: 'warning' } : APPEARANCES[content.kind];
}

interface NoticeRowProps {
  notice: Notice;
  deviceTimeZone: string;
  onOpen(notice: Notice): void;
}

export function NoticeRow({ notice, deviceTimeZone, onOpen }: NoticeRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { icon, tone } = getAppearance(notice.content);
  const isUnread = notice.readAt === null;
  return (
    <Touchable onPress={() => onOpen(notice)} style={[styles.row, isUnread && styles.unreadRow]}>
      <View style={[styles.icon, { backgroundColor: tones[tone].fill }]}>
        <Icon name={icon} size={20} color={tones[tone].text} />
      </View>
      <View style={layoutStyles.fill}>
        <AppText variant="strong">{t(`notices.titles.${notice.content.kind}`)}</AppText>
        <AppText variant="small" color="secondary">
          {describeNotice(notice.content, { language, deviceTimeZone })}
        </AppText>
        <AppText variant="caption" color="muted">
          {t('notices.receivedAt', { time: formatVisitTime(notice.dueAt, deviceTimeZone, language, 'dayMonthYear') })}
        </AppText>
      </View>
      {isUnread && <View role="img" aria-label={t('notices.unread')} style={styles.unreadDot} />}
    </Touchable>
  );
}
