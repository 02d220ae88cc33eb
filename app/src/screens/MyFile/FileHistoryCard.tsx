import { formatDate, getCalendarDate } from '@mesura/domain/dates';
import type { FileEvent } from '@mesura/domain/patients';
import { AppText, Card, type IconName, ListRow, PagedList, QueryView } from '../../components';
import { usePatientId } from '../../hooks/usePatientId';
import { useFileHistory } from '../../hooks/usePatients';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';

const EVENT_ICONS: Record<FileEvent['action'], IconName> = {
  linked: 'link-variant',
  unlinked: 'link-variant-off',
  transferred: 'swap-horizontal',
  exported: 'tray-arrow-down',
};

export function FileHistoryCard() {
  const { t } = useTranslation();
  const language = useLanguage();
  const historyQuery = useFileHistory(usePatientId());

  function renderEvent({ id, action, actorName, practiceName, at }: FileEvent) {
    return (
      <ListRow
        key={id}
        icon={EVENT_ICONS[action]}
        title={t(`myFile.events.${action}`, { name: actorName, practice: practiceName })}
        subtitle={formatDate(getCalendarDate(at), language)}
      />
    );
  }

  return (
    <Card title={t('myFile.history')}>
      <QueryView query={historyQuery}>
        {(events) =>
          events.length > 0 ? (
            <PagedList items={events} initialCount={5} renderItem={renderEvent} />
          ) : (
            <AppText variant="small" color="secondary">
              {t('myFile.historyEmpty')}
            </AppText>
          )
        }
      </QueryView>
    </Card>
  );
}
