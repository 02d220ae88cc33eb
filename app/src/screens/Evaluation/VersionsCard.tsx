import { formatDate } from '@mesura/domain/dates';
import type { Evaluation } from '@mesura/domain/evaluations';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, ListRow, PagedList, Pill, Sheet } from '../../components';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { AnswerCards } from './AnswerCards';
import { ChangedAnswers } from './ChangedAnswers';

export function VersionsCard({ evaluations }: { evaluations: Evaluation[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [openVersion, setOpenVersion] = useState<Evaluation>();

  function renderVersion(version: Evaluation, index: number) {
    const previous = evaluations[index + 1];
    const origin = version.isTransferMerge ? t('evaluations.transferMerge') : version.authorName;
    return (
      <View key={version.id}>
        <ListRow
          title={formatDate(version.date, language)}
          subtitle={previous ? origin : `${origin} · ${t('evaluations.firstVersion')}`}
          trailing={index === 0 ? <Pill tone="accent" label={t('evaluations.current')} /> : undefined}
          onPress={() => setOpenVersion(version)}
        />
        {previous && <ChangedAnswers previous={previous} current={version} />}
      </View>
    );
  }

  return (
    <Card title={t('evaluations.versions')}>
      <PagedList items={evaluations} initialCount={3} renderItem={renderVersion} />
      {openVersion && (
        <Sheet
          title={t('evaluations.datedTitle', { date: formatDate(openVersion.date, language) })}
          onClose={() => setOpenVersion(undefined)}
        >
          <View tabIndex={0}>
            <AnswerCards answers={openVersion} />
          </View>
        </Sheet>
      )}
    </Card>
  );
}
