import { createNameMatcher } from '@mesura/domain/text';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, LongList, QueryView, SearchField, useBottomPadding } from '../../components';
import { usePatients } from '../../hooks/usePatients';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { PatientListRow } from './PatientListRow';
import { styles } from './styles';

export function SearchablePatients({ selectedPatientId }: { selectedPatientId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const bottomPadding = useBottomPadding();
  const patientsQuery = usePatients();
  const [searchText, setSearchText] = useState('');
  const matches = useMemo(() => {
    const matchesSearch = createNameMatcher(searchText);
    return patientsQuery.data?.filter(({ name }) => matchesSearch(name));
  }, [patientsQuery.data, searchText]);

  const emptyState = patientsQuery.data?.length ? (
    <EmptyState
      icon="account-search-outline"
      title={t('patients.noMatchTitle')}
      message={t('patients.noMatchMessage')}
    />
  ) : (
    <EmptyState icon="account-plus-outline" title={t('patients.emptyTitle')} message={t('patients.emptyMessage')}>
      <Button
        variant="secondary"
        icon="file-table-outline"
        label={t('settings.importPatients')}
        {...guardWrite(() => navigation.navigate('Import'))}
      />
    </EmptyState>
  );

  return (
    <View style={styles.results}>
      <SearchField label={t('patients.search')} value={searchText} onChange={setSearchText} />
      <QueryView query={patientsQuery}>
        {() => (
          <LongList
            data={matches}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <PatientListRow patient={item} isSelected={item.id === selectedPatientId} />}
            ListEmptyComponent={emptyState}
            contentContainerStyle={bottomPadding}
          />
        )}
      </QueryView>
    </View>
  );
}
