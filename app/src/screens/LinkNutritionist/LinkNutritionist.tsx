import { type InviteRedemption, inviteRedemptionSchema } from '@mesura/domain/invites';
import { View } from 'react-native';
import { useIsOffline } from '../../api/ConnectionProvider';
import { useAccount } from '../../auth/useAccount';
import {
  Button,
  DateField,
  EmptyState,
  Form,
  IconButton,
  Screen,
  ScreenHeader,
  ScrollContent,
  SubmitButton,
  TextField,
  useOverlay,
  useSchemaForm,
} from '../../components';
import { sizes } from '../../constants/theme';
import { useToday } from '../../hooks/useClock';
import { useBirthDateChallenge, usePreviewInvite, useRedeemInvite } from '../../hooks/useInvites';
import { useTranslation } from '../../i18n/LanguageProvider';
import type { RootScreenProps } from '../../navigation/types';
import { styles } from './styles';
import { TransferPreview } from './TransferPreview';

export function LinkNutritionist({ navigation, route }: RootScreenProps<'LinkNutritionist'>) {
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const today = useToday();
  const isOffline = useIsOffline();
  const hasFile = useAccount().patientId !== undefined;
  const { data: preview, mutateAsync: previewInvite, reset: discardPreview } = usePreviewInvite();
  const { mutateAsync: redeemInvite } = useRedeemInvite();
  const { isBirthDateRequired, handleChallenge } = useBirthDateChallenge();

  async function submitCode(redemption: InviteRedemption) {
    if (!hasFile) {
      await redeemInvite(redemption);
    } else if (preview) {
      await redeemInvite({ ...redemption, confirmTransfer: true });
      showToast({ message: t('link.transferred', { name: preview.nutritionistName }) });
      navigation.popTo('PatientTabs', { screen: 'Home' });
    } else {
      await previewInvite(redemption.code);
    }
  }

  const form = useSchemaForm({
    schema: inviteRedemptionSchema,
    defaultValues: { code: route.params?.code ?? '' },
    onSubmit: (redemption) => submitCode(redemption).catch(handleChallenge),
  });
  const header = (
    <ScreenHeader hasBackButton={hasFile} title={t('link.title')}>
      {!hasFile && (
        <IconButton
          icon="cog-outline"
          label={t('tabs.Settings.title')}
          onPress={() => navigation.navigate('AccountSettings')}
        />
      )}
    </ScreenHeader>
  );

  return (
    <Screen maxWidth={sizes.formWidth} header={header}>
      <ScrollContent>
        <Form form={form}>
          <View style={styles.step}>
            {preview ? (
              <TransferPreview preview={preview} />
            ) : (
              <>
                <EmptyState
                  icon="link-variant"
                  title={t('link.enterCode')}
                  message={t(hasFile ? 'link.transferIntro' : 'link.intro')}
                />
                <TextField control={form.control} name="code" kind="code" returnKeyType="go" label={t('link.code')} />
              </>
            )}
            {isBirthDateRequired && (
              <DateField
                control={form.control}
                name="birthDate"
                label={t('patients.birthDate')}
                hint={t('link.birthDateHint')}
                maxDate={today}
              />
            )}
            <SubmitButton label={t(preview ? 'link.confirmTransfer' : 'common.continue')} disabled={isOffline} />
            {preview && <Button variant="secondary" label={t('common.cancel')} onPress={discardPreview} />}
          </View>
        </Form>
      </ScrollContent>
    </Screen>
  );
}
