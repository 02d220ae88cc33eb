import { MAX_IMPORT_MEGABYTES } from '@mesura/domain/imports';
import { Button, Card, Columns, DividedList, EmptyState, ListRow, ScrollContent } from '../../components';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useTranslation } from '../../i18n/LanguageProvider';
import { COLUMN_MIN_WIDTH, styles } from './styles';

interface ImportIntroProps {
  mode: 'practice' | 'scale';
  onChooseFile(): Promise<void>;
}

export function ImportIntro({ mode, onChooseFile }: ImportIntroProps) {
  const { t } = useTranslation();
  const guardWrite = useWriteGuard();
  return (
    <ScrollContent>
      <Columns minWidth={COLUMN_MIN_WIDTH}>
        <Card tone="accent" style={styles.introCard}>
          <EmptyState
            icon={mode === 'scale' ? 'scale-bathroom' : 'file-table-outline'}
            title={t(`imports.${mode}.heading`)}
            message={t(`imports.${mode}.message`, { megabytes: MAX_IMPORT_MEGABYTES })}
          >
            <Button icon="tray-arrow-up" label={t('imports.chooseFile')} {...guardWrite(onChooseFile)} />
          </EmptyState>
        </Card>
        <Card style={styles.introCard}>
          <DividedList>
            <ListRow
              icon="table-large"
              title={t(`imports.${mode}.layout`)}
              subtitle={t(`imports.${mode}.layoutDetail`)}
            />
            <ListRow icon="translate" title={t('imports.headers')} subtitle={t('imports.headersDetail')} />
            <ListRow
              icon="shield-check-outline"
              title={t(`imports.${mode}.safety`)}
              subtitle={t('imports.safetyDetail')}
            />
          </DividedList>
        </Card>
      </Columns>
    </ScrollContent>
  );
}
