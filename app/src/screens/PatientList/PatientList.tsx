import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CenteredPage, EmptyState, Screen, useColumnStyle } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { useIsWide } from '../../hooks/useIsWide';
import { PatientListHeader } from './PatientListHeader';
import { SearchablePatients } from './SearchablePatients';

/** On a wide screen the list is in `PatientListPane`, and this screen is the empty detail beside it. */
export function PatientList() {
  const { t } = useTranslation();
  const columnStyle = useColumnStyle();
  if (useIsWide()) {
    return (
      <Screen>
        <CenteredPage>
          <EmptyState
            icon="folder-account-outline"
            title={t('patients.selectTitle')}
            message={t('patients.selectMessage')}
          />
        </CenteredPage>
      </Screen>
    );
  }
  return (
    <Screen header={<PatientListHeader />}>
      <View style={[layoutStyles.fill, columnStyle]}>
        <SearchablePatients />
      </View>
    </Screen>
  );
}
