import { formatTimeZone, formatVisitTime } from '@mesura/domain/appointments';
import { formatDate, type Instant } from '@mesura/domain/dates';
import type { Language } from '@mesura/domain/language';
import type { Notice, NoticeContent } from '@mesura/domain/notices';
import { i18n } from '../i18n';
import type { LocalNotification } from '../platform/notifications';

interface FormatOptions {
  language: Language;
  deviceTimeZone: string;
}

function formatStart(
  { startsAt, timeZone }: { startsAt: Instant; timeZone: string },
  { language, deviceTimeZone }: FormatOptions,
): string {
  const time = formatVisitTime(startsAt, timeZone, language);
  return timeZone === deviceTimeZone ? time : `${time} (${formatTimeZone(timeZone, language)})`;
}

/** Returns the text under a notice's title in the inbox. */
export function describeNotice(content: NoticeContent, options: FormatOptions): string {
  const t = i18n.getFixedT(options.language);
  const name = content.personName;
  if ('startsAt' in content) {
    return `${name} · ${formatStart(content, options)}`;
  }
  if (content.kind === 'diaryCommented') {
    return t('notices.messages.diaryCommented', { name, date: formatDate(content.date, options.language, 'dayMonth') });
  }
  if (content.kind === 'patientLinked' && !content.isInvitedEmail) {
    return t('notices.messages.patientLinkedWithOtherEmail', { name, email: content.accountEmail });
  }
  if (content.kind === 'patientTransferredIn' && content.emailMismatch) {
    const { invitedName, accountEmail } = content.emailMismatch;
    return t('notices.messages.patientTransferredInWithOtherEmail', { name, invitedName, email: accountEmail });
  }
  return t(`notices.messages.${content.kind}`, { name });
}

/** A lock screen shows the result, so it names nobody. */
export function toLocalNotification({ id, content, dueAt }: Notice, options: FormatOptions): LocalNotification {
  const t = i18n.getFixedT(options.language);
  const body = 'startsAt' in content ? formatStart(content, options) : t('notices.openToRead');
  return { id, dueAt, body, title: t(`notices.titles.${content.kind}`) };
}
