import { templateDetailsSchema } from '@mesura/domain/plans';
import { FormSheet, TextField, useOverlay, useSchemaForm } from '../../components';
import { useClientId } from '../../hooks/useClientId';
import { useCreatePlanTemplate } from '../../hooks/usePlanTemplates';
import { useTranslation } from '../../i18n/LanguageProvider';
import { useEditor } from './editorContext';

export function TemplateSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const { content } = useEditor();
  const id = useClientId();
  const { mutateAsync: createTemplate } = useCreatePlanTemplate();
  const form = useSchemaForm({
    schema: templateDetailsSchema,
    defaultValues: { name: '' },
    async onSubmit({ name }) {
      await createTemplate({ id, name, content });
      onClose();
      showToast({ message: t('planEditor.templateSaved') });
    },
  });
  return (
    <FormSheet form={form} title={t('planEditor.saveTemplate')} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label={t('planEditor.name')}
        hint={t('planEditor.templateHint')}
        autoFocus
      />
    </FormSheet>
  );
}
