import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES } from '@mesura/domain/imports';
import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import { Screen, ScreenHeader, useOverlay } from '../../components';
import type { ImportFile } from '../../hooks/useImports';
import { usePatient } from '../../hooks/usePatients';
import { useTranslation } from '../../i18n/LanguageProvider';
import type { RootScreenProps } from '../../navigation/types';
import { useServices } from '../../platform/useServices';
import { ImportIntro } from './ImportIntro';
import { ImportReview } from './ImportReview';

function ScaleHeader({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  const patientQuery = usePatient(patientId);
  return <ScreenHeader hasBackButton title={t('imports.scale.title')} subtitle={patientQuery.data?.name} />;
}

export function Import({ route }: RootScreenProps<'Import'>) {
  const { t } = useTranslation();
  const { filePicker } = useServices();
  const { showToast } = useOverlay();
  const [file, setFile] = useState<ImportFile>();
  const patientId = route.params?.patientId;

  async function chooseFile() {
    const result = await filePicker.pickFile(MAX_IMPORT_BYTES);
    if (result === 'tooLarge') {
      showToast({ message: t('imports.tooLarge', { megabytes: MAX_IMPORT_MEGABYTES }), isError: true });
    } else if (result !== 'cancelled') {
      setFile({ ...result, id: generateUuid() });
    }
  }

  return (
    <Screen
      header={
        patientId ? (
          <ScaleHeader patientId={patientId} />
        ) : (
          <ScreenHeader hasBackButton title={t('imports.practice.title')} />
        )
      }
    >
      {file ? (
        <ImportReview key={file.id} file={file} patientId={patientId} onChooseFile={chooseFile} />
      ) : (
        <ImportIntro mode={patientId ? 'scale' : 'practice'} onChooseFile={chooseFile} />
      )}
    </Screen>
  );
}
