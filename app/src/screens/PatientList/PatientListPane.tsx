import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';
import { PatientListHeader } from './PatientListHeader';
import { SearchablePatients } from './SearchablePatients';
import { styles } from './styles';

export function PatientListPane({ selectedPatientId }: { selectedPatientId?: string }) {
  const paddingTop = useSafeAreaInsets().top + spacing.xl;
  return (
    <View role="complementary" style={[styles.pane, { paddingTop }]}>
      <PatientListHeader />
      <SearchablePatients selectedPatientId={selectedPatientId} />
    </View>
  );
}
