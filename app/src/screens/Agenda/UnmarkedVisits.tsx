import type { Appointment } from '@mesura/domain/appointments';
import { useEffect } from 'react';
import { View } from 'react-native';
import { AppText, Button, Columns, Icon, IconButton, ListRow, Sheet, Touchable } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { useUnmarkedAppointments } from '../../hooks/useAppointments';
import { useFormatVisitTime } from '../../hooks/useVisitTime';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useTranslation } from '../../i18n/LanguageProvider';
import { styles } from './styles';
import { useMarkVisit } from './useMarkVisit';
import type { OpenSheetProps } from './VisitSheets';

/** Each visit that is marked makes room for the next. */
const MAX_VISIBLE_COUNT = 20;

export function UnmarkedVisitsButton({ onOpenSheet }: OpenSheetProps) {
  const { t } = useTranslation();
  const count = useUnmarkedAppointments().data?.length ?? 0;
  if (count === 0) {
    return null;
  }
  return (
    <Touchable onPress={() => onOpenSheet({ kind: 'unmarked' })} style={[layoutStyles.row, styles.unmarkedButton]}>
      <Icon name="clipboard-check-outline" />
      <AppText variant="small" style={layoutStyles.fill}>
        {t('agenda.unmarkedCount', { count })}
      </AppText>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

function UnmarkedVisit({ appointment, onOpenSheet }: { appointment: Appointment } & OpenSheetProps) {
  const { t } = useTranslation();
  const guardWrite = useWriteGuard();
  const markVisit = useMarkVisit(appointment);
  const formatVisitTime = useFormatVisitTime();
  const name = appointment.patientName;
  const time = formatVisitTime(appointment.startsAt);
  const menuButton = (
    <IconButton
      icon="dots-vertical"
      label={t('agenda.actionsFor', { name, time })}
      onPress={() => onOpenSheet({ kind: 'actions', appointment })}
    />
  );
  return (
    <View role="group" aria-label={`${name}, ${time}`}>
      <ListRow title={name} subtitle={time} trailing={menuButton} />
      <Columns minWidth={120}>
        <Button
          variant="secondary"
          label={t('appointments.status.noShow')}
          {...guardWrite(() => markVisit('noShow'))}
        />
        <Button icon="check" label={t('appointments.status.done')} {...guardWrite(() => markVisit('done'))} />
      </Columns>
    </View>
  );
}

export function UnmarkedVisitsSheet({ onOpenSheet, onClose }: OpenSheetProps & { onClose(): void }) {
  const { t } = useTranslation();
  const { data: appointments } = useUnmarkedAppointments();
  const isEmpty = appointments?.length === 0;

  useEffect(() => {
    if (isEmpty) {
      onClose();
    }
  }, [isEmpty, onClose]);

  return (
    <Sheet title={t('agenda.unmarkedTitle')} onClose={onClose}>
      {appointments?.slice(0, MAX_VISIBLE_COUNT).map((appointment) => (
        <UnmarkedVisit key={appointment.id} appointment={appointment} onOpenSheet={onOpenSheet} />
      ))}
    </Sheet>
  );
}
