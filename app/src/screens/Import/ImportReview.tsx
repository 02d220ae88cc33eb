import type { ImportQuery } from '@mesura/domain/imports';
import { useState } from 'react';
import { ApiError, describeError } from '../../api/errors';
import { Banner, Columns, EmptyState, QueryView, ScrollContent, Spinner } from '../../components';
import { type ImportFile, useImportPreview, useSaveImport } from '../../hooks/useImports';
import { useTranslation } from '../../i18n/LanguageProvider';
import { ColumnsCard } from './ColumnsCard';
import { FileCard } from './FileCard';
import { ImportFooter } from './ImportFooter';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';
import { PreviewDetails } from './PreviewDetails';
import { hasOpenQuestion, Questions } from './Questions';
import { COLUMN_MIN_WIDTH } from './styles';

interface ImportReviewProps {
  file: ImportFile;
  patientId?: string;
  onChooseFile(): Promise<void>;
}

export function ImportReview({ file, patientId, onChooseFile }: ImportReviewProps) {
  const { t } = useTranslation();
  const [answers, setAnswers] = useState<ImportQuery>({});
  const query = { ...answers, patientId };
  const previewQuery = useImportPreview(file, query);
  const saveMutation = useSaveImport(file);
  const isScaleImport = patientId !== undefined;
  const summary = previewQuery.data;
  const isAnswered = summary !== undefined && !hasOpenQuestion(summary, answers);

  function addAnswers(changes: ImportQuery) {
    saveMutation.reset();
    setAnswers({ ...answers, ...changes });
  }

  if (saveMutation.isPending) {
    return <ImportProgress fileName={file.name} />;
  }
  if (saveMutation.data) {
    return <ImportResult summary={saveMutation.data} patientId={patientId} onChooseFile={onChooseFile} />;
  }
  return (
    <>
      <ScrollContent>
        <FileCard fileName={file.name} onChooseFile={onChooseFile} />
        {previewQuery.error instanceof ApiError ? (
          <EmptyState
            icon="file-alert-outline"
            title={t('imports.unreadable')}
            message={describeError(previewQuery.error)}
          />
        ) : (
          <QueryView query={previewQuery}>
            {(preview) => (
              <Columns minWidth={COLUMN_MIN_WIDTH}>
                <>
                  <Questions summary={preview} answers={answers} onAnswer={addAnswers} />
                  {!isAnswered && <Banner message={t('imports.answerFirst')} />}
                  {isAnswered && previewQuery.isFetching && <Spinner />}
                  {isAnswered && !previewQuery.isFetching && (
                    <PreviewDetails summary={preview} isScaleImport={isScaleImport} />
                  )}
                </>
                <ColumnsCard
                  columns={preview.columns}
                  isScaleImport={isScaleImport}
                  disabled={previewQuery.isFetching}
                  onChange={(mapping) => addAnswers({ mapping: mapping.join() })}
                />
              </Columns>
            )}
          </QueryView>
        )}
      </ScrollContent>
      {isAnswered && (
        <ImportFooter
          error={saveMutation.error}
          problemCount={summary.problemCount}
          canSave={!previewQuery.isFetching && summary.patients.length > 0}
          onSave={() => saveMutation.mutate(query)}
        />
      )}
    </>
  );
}
