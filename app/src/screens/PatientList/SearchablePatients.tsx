import { createNormalizedNameMatcher } from '@mesura/domain/text';
import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Banner, Button, ChipGroup, EmptyState, QueryView, useBottomPadding } from '../../components';
import { useIsWide } from '../../hooks/useIsWide';
import { useTranslation } from '../../i18n/LanguageProvider';
import { AttentionList } from '../Attention';
import { NoPatients } from './NoPatients';
import { PATIENT_FILTERS, usePatientListState } from './PatientListProvider';
import { PatientRows } from './PatientRows';
import { PatientSearchField } from './PatientSearchField';
import { styles } from './styles';
import { useListedPatients } from './useListedPatients';

export function SearchablePatients({ selectedPatientId }: { selectedPatientId?: string }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const bottomPadding = useBottomPadding();
  const { patientsQuery, attentionQuery, groups, attentionCount } = useListedPatients();
  const [searchText, setSearchText] = useState('');
  const { selectedFilter, setSelectedFilter } = usePatientListState();
  const availableFilters = PATIENT_FILTERS.filter((value) => value === 'current' || groups[value].length > 0);
  const filter = availableFilters.includes(selectedFilter) ? selectedFilter : 'current';
  // A search also finds archived patients, so that nobody is added twice.
  const candidates = filter === 'current' && searchText.trim() !== '' ? groups.all : groups[filter];
  const matches = useMemo(() => {
    const matchesSearch = createNormalizedNameMatcher(searchText);
    return candidates.filter(({ normalizedName }) => matchesSearch(normalizedName));
  }, [candidates, searchText]);

  const isBesideOverview = isWide && selectedPatientId === undefined;
  const filterOptions = availableFilters.map((value) => ({
    value,
    label: t(`patients.filters.${value}`, {
      patientCount: value === 'attention' ? attentionCount : groups[value].length,
    }),
  }));

  function renderMatches() {
    if (matches.length === 0) {
      return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={bottomPadding}>
          {candidates.length === 0 ? (
            <NoPatients />
          ) : (
            <EmptyState
              icon="account-search-outline"
              title={t('patients.noMatchTitle')}
              message={t('patients.noMatchMessage')}
            />
          )}
        </ScrollView>
      );
    }
    // On a wide screen, `AttentionOverview` shows the cards beside this list.
    if (filter === 'attention' && !isWide) {
      return <AttentionList patients={matches} />;
    }
    return <PatientRows key={filter} patients={matches} selectedPatientId={selectedPatientId} />;
  }

  return (
    <View style={styles.results}>
      <PatientSearchField onChange={setSearchText} />
      {filterOptions.length > 1 && (
        <ChipGroup label={t('patients.filter')} options={filterOptions} value={filter} onChange={setSelectedFilter} />
      )}
      {patientsQuery.isSuccess && attentionQuery.isLoadingError && !isBesideOverview && (
        <Banner
          tone="warning"
          message={t('attention.loadFailed')}
          action={<Button variant="text" label={t('common.retry')} onPress={() => attentionQuery.refetch()} />}
        />
      )}
      <QueryView query={patientsQuery}>{renderMatches}</QueryView>
    </View>
  );
}
