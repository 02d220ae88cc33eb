import type { ReasonKind } from '@mesura/domain/attention';
import { formatNumber } from '@mesura/domain/numbers';
import { useWindowDimensions, View } from 'react-native';
import { Columns, QueryView, Screen, ScreenHeader, StatTile, useColumnStyle } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { AttentionList } from '../Attention';
import { useListedPatients } from './useListedPatients';

const TWO_COLUMN_MIN_WINDOW_WIDTH = 1240;

export function AttentionOverview() {
  const { t } = useTranslation();
  const language = useLanguage();
  const columnStyle = useColumnStyle();
  const columnCount = useWindowDimensions().width >= TWO_COLUMN_MIN_WINDOW_WIDTH ? 2 : 1;
  const { patientsQuery, attentionQuery, groups, attentionCount } = useListedPatients();

  function countPatientsWithReason(kind: ReasonKind): number {
    return groups.attention.filter(({ attention }) => attention.reasons.some((reason) => reason.kind === kind)).length;
  }

  const tiles = [
    { name: 'patients', count: groups.current.filter(({ status }) => status !== 'transferred').length },
    { name: 'attention', count: attentionCount },
    { name: 'noNextVisit', count: countPatientsWithReason('noNextVisit') },
    { name: 'diaryQuiet', count: countPatientsWithReason('diaryQuiet') },
  ] as const;

  return (
    <Screen header={<ScreenHeader title={t('attention.title')} />}>
      <QueryView<unknown> query={patientsQuery.data ? attentionQuery : patientsQuery}>
        {() => (
          <View style={[layoutStyles.fill, layoutStyles.column, columnStyle]}>
            <Columns minWidth={140}>
              {tiles.map(({ name, count }) => (
                <StatTile key={name} label={t(`attention.tiles.${name}`)} value={formatNumber(count, language)} />
              ))}
            </Columns>
            <AttentionList patients={groups.attention} columnCount={columnCount} />
          </View>
        )}
      </QueryView>
    </Screen>
  );
}
