import type { InvitePreview } from '@mesura/domain/invites';
import { View } from 'react-native';
import { useAccount } from '../../auth/useAccount';
import { AppText, Banner, Card, Icon, type IconName, Pill } from '../../components';
import { useFormatVisitTime } from '../../hooks/useVisitTime';
import { useTranslation } from '../../i18n/LanguageProvider';
import { styles } from './styles';

function Consequence({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.consequence}>
      <Icon name={icon} size={20} />
      <AppText variant="small" color="secondary">
        {text}
      </AppText>
    </View>
  );
}

export function TransferPreview({ preview }: { preview: InvitePreview }) {
  const { t } = useTranslation();
  const formatVisitTime = useFormatVisitTime();
  const { nutritionist } = useAccount();
  const visitLines = preview.cancelledVisits.map(({ startsAt }) => formatVisitTime(startsAt));
  return (
    <>
      <Card tone="accent">
        <Pill tone="accent" icon="swap-horizontal" label={t('link.newNutritionist')} />
        <View>
          <AppText variant="heading">{preview.nutritionistName}</AppText>
          <AppText color="secondary">{preview.practiceName}</AppText>
        </View>
      </Card>
      <Card title={t('link.consequences')}>
        <Consequence icon="folder-move-outline" text={t('link.whatMoves')} />
        {nutritionist && <Consequence icon="lock-outline" text={t('link.losesAccess', { name: nutritionist.name })} />}
        <Consequence
          icon="calendar-remove-outline"
          text={
            visitLines.length > 0
              ? [t('link.cancelledVisits', { count: visitLines.length }), ...visitLines].join('\n')
              : t('link.noCancelledVisits')
          }
        />
      </Card>
      <Banner tone="warning" message={t('link.ownCodeWarning')} />
    </>
  );
}
