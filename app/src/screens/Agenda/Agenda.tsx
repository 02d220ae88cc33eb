import { type PropsWithChildren, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button, ChipGroup, FloatingButton, Screen, useColumnStyle } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { useIsWide } from '../../hooks/useIsWide';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useTranslation } from '../../i18n/LanguageProvider';
import { AgendaHeader } from './AgendaHeader';
import { AgendaList } from './AgendaList';
import { styles } from './styles';
import { useAgendaDate } from './useAgendaDate';
import { type VisitSheet, VisitSheets } from './VisitSheets';
import { WeekGrid } from './WeekGrid';

const MAX_WIDTH = 1600;

/** From this window width, the list and the week grid fit side by side. */
const SPLIT_BREAKPOINT = 1240;

const VIEWS = ['list', 'week'] as const;

type AgendaView = (typeof VIEWS)[number];

function Panes({ children }: PropsWithChildren) {
  return <View style={[styles.panes, useColumnStyle()]}>{children}</View>;
}

export function Agenda() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isSplit = useWindowDimensions().width >= SPLIT_BREAKPOINT;
  const guardWrite = useWriteGuard();
  const agendaDate = useAgendaDate();
  const [view, setView] = useState<AgendaView>('list');
  const [sheet, setSheet] = useState<VisitSheet>();
  const showsGrid = isSplit || (isWide && view === 'week');
  const date = agendaDate.date === agendaDate.today ? undefined : agendaDate.date;
  const bookProps = { label: t('appointments.book'), ...guardWrite(() => setSheet({ kind: 'editor', date })) };
  const viewOptions = VIEWS.map((value) => ({ value, label: t(`agenda.views.${value}`) }));

  const header = (
    <AgendaHeader {...agendaDate}>
      {isWide && !isSplit && (
        <ChipGroup<AgendaView> label={t('agenda.view')} options={viewOptions} value={view} onChange={setView} />
      )}
      {isWide && <Button icon="plus" {...bookProps} />}
    </AgendaHeader>
  );
  return (
    <Screen header={header} maxWidth={MAX_WIDTH}>
      <Panes>
        {(isSplit || !showsGrid) && (
          <View style={isSplit ? styles.listPane : layoutStyles.fill}>
            <AgendaList {...agendaDate} onOpenSheet={setSheet} />
          </View>
        )}
        {showsGrid && <WeekGrid {...agendaDate} onOpenSheet={setSheet} />}
      </Panes>
      {!isWide && <FloatingButton {...bookProps} />}
      <VisitSheets sheet={sheet} onChange={setSheet} />
    </Screen>
  );
}
