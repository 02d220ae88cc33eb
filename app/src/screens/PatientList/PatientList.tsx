import { View } from 'react-native';
import { Screen, useColumnStyle } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { useIsWide } from '../../hooks/useIsWide';
import { AttentionOverview } from './AttentionOverview';
import { PatientListHeader } from './PatientListHeader';
import { SearchablePatients } from './SearchablePatients';

/** On a wide screen the list is in `PatientListPane`, and this screen is the overview beside it. */
export function PatientList() {
  const columnStyle = useColumnStyle();
  if (useIsWide()) {
    return <AttentionOverview />;
  }
  return (
    <Screen header={<PatientListHeader />}>
      <View style={[layoutStyles.fill, columnStyle]}>
        <SearchablePatients />
      </View>
    </Screen>
  );
}
