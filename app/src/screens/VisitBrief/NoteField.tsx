import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { View } from 'react-native';
import { Button, TextField } from '../../components';
import { usePatientId } from '../../hooks/usePatientId';
import { useBrief } from '../../hooks/useVisits';
import { useTranslation } from '../../i18n/LanguageProvider';
import { styles } from './styles';
import { useBriefTexts } from './useBriefTexts';

interface NoteFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: NoInfer<Path<Values>>;
  numberOfLines: number;
}

export function NoteField<Values extends FieldValues, Output>(props: NoteFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { formatBrief, formatPeriod } = useBriefTexts();
  const { data: brief } = useBrief(usePatientId());
  const { field } = useController(props);
  const text: string = field.value;
  return (
    <View>
      <TextField {...props} label={t('visits.notes.label')} hint={t('visits.notes.privacy')} multiline />
      <Button
        variant="text"
        icon="text-box-plus-outline"
        label={t('visits.notes.insertBrief')}
        disabled={!brief || text.startsWith(formatPeriod(brief))}
        onPress={() => brief && field.onChange(`${formatBrief(brief)}\n\n${text}`)}
        style={styles.insertButton}
      />
    </View>
  );
}
