import { Banner, Columns, Screen, ScreenHeader, ScrollContent } from '../../components';
import { useTranslation } from '../../i18n/LanguageProvider';
import { BreaksCard } from './BreaksCard';
import { GeneralCard } from './GeneralCard';
import { TimeOffCard } from './TimeOffCard';
import { WorkHoursCard } from './WorkHoursCard';

export function PracticeSettings() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader hasBackButton title={t('practice.title')} />}>
      <ScrollContent>
        <Columns minWidth={320}>
          <>
            <GeneralCard />
            <WorkHoursCard />
          </>
          <>
            <BreaksCard />
            <TimeOffCard />
            <Banner tone="neutral" message={t('practice.bookingsStay')} />
          </>
        </Columns>
      </ScrollContent>
    </Screen>
  );
}
