import { useIsOffline } from '../../api/ConnectionProvider';
import { useTranslation } from '../../i18n/LanguageProvider';
import { useConfirmScreenRemoval } from '../../navigation/useConfirmScreenRemoval';
import { Banner } from '../Banner';
import type { ButtonVariant } from '../Button';
import { useOverlay } from '../overlay/useOverlay';
import { Sheet, type SheetProps } from '../Sheet';
import { Form, SubmitButton } from './Form';
import type { FormHandle } from './formContext';

interface FormSheetProps extends SheetProps {
  form: FormHandle;
  submitLabel?: string;
  submitVariant?: ButtonVariant;
  worksOffline?: boolean;
}

/** A form in a sheet. With unsaved changes, closing it or removing its screen asks first. */
export function FormSheet({
  form,
  submitLabel,
  submitVariant,
  worksOffline,
  onClose,
  footer,
  ...sheetProps
}: FormSheetProps) {
  const { t } = useTranslation();
  const { askConfirmation } = useOverlay();
  const isBlocked = useIsOffline() && !worksOffline;

  function confirmDiscard() {
    return askConfirmation({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
  }

  async function requestClose() {
    if (!form.isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  // A form may leave its screen from `onSubmit`.
  useConfirmScreenRemoval(form.isDirty && !form.isSubmitting, confirmDiscard);

  return (
    <Form form={form}>
      <Sheet
        {...sheetProps}
        onClose={requestClose}
        footer={
          <>
            {isBlocked && !form.errorMessage && (
              <Banner tone="warning" icon="cloud-off-outline" message={t('common.offlineForm')} />
            )}
            <SubmitButton label={submitLabel ?? t('common.save')} variant={submitVariant} disabled={isBlocked} />
            {footer}
          </>
        }
      />
    </Form>
  );
}
