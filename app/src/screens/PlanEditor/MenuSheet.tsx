import { formatWeekday, type Menu, menuDetailsSchema } from '@mesura/domain/plans';
import { WEEKDAYS } from '@mesura/domain/practices';
import { FormSheet, MultiChoiceField, type SheetProps, TextField, useSchemaForm } from '../../components';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';

interface MenuSheetProps extends Pick<SheetProps, 'title' | 'footer' | 'onClose'> {
  menu: Menu;
  onSave(menu: Menu): void;
}

export function MenuSheet({ menu, onSave, ...sheetProps }: MenuSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useSchemaForm({
    schema: menuDetailsSchema,
    defaultValues: { name: menu.name, weekdays: menu.weekdays },
    onSubmit: (details) => onSave({ ...menu, ...details }),
  });
  return (
    <FormSheet {...sheetProps} form={form} worksOffline>
      <TextField control={form.control} name="name" label={t('planEditor.name')} />
      <MultiChoiceField
        control={form.control}
        name="weekdays"
        label={t('planEditor.weekdays')}
        hint={t('planEditor.weekdaysHint')}
        options={WEEKDAYS.map((value) => ({ value, label: formatWeekday(value, language) }))}
      />
    </FormSheet>
  );
}
