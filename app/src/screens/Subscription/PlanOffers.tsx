import type { PlanId } from '@mesura/domain/subscriptions';
import { View } from 'react-native';
import { useIsOffline } from '../../api/ConnectionProvider';
import { usePractice } from '../../auth/useAccount';
import { AppText, Banner, Button, Card, Columns, QueryView, useOverlay } from '../../components';
import { usePurchasePlan, useRestorePurchase, useSubscriptionPlans } from '../../hooks/useSubscription';
import { useTranslation } from '../../i18n/LanguageProvider';
import type { SubscriptionService } from '../../platform/subscriptions';
import { styles } from './styles';

export function PlanOffers({ service }: { service: SubscriptionService }) {
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const { subscriptionStatus, subscriptionPlan } = usePractice();
  const plansQuery = useSubscriptionPlans(service);
  const purchase = usePurchasePlan(service);
  const restore = useRestorePurchase(service);
  const isUnavailable = useIsOffline() || purchase.isPending;
  const isCurrentPlan = (planId: PlanId) => subscriptionStatus === 'active' && subscriptionPlan === planId;

  async function restorePurchase() {
    const status = await restore.mutateAsync();
    showToast({ message: t(status === 'active' ? 'subscription.restored' : 'subscription.nothingToRestore') });
  }

  return (
    <>
      {purchase.isError && <Banner tone="danger" message={t('subscription.purchaseFailed')} />}
      {purchase.data === 'cancelled' && <Banner message={t('subscription.purchaseCancelled')} />}
      <QueryView query={plansQuery}>
        {(plans) => (
          <Columns minWidth={240}>
            {plans.map(({ id, price }) => (
              <Card key={id} title={t(`subscription.plans.${id}.name`)}>
                <View style={styles.price}>
                  <AppText variant="display">{price}</AppText>
                  <AppText color="secondary">{t(`subscription.plans.${id}.period`)}</AppText>
                </View>
                <Button
                  variant={subscriptionStatus === 'active' ? 'secondary' : 'primary'}
                  label={t(isCurrentPlan(id) ? 'subscription.currentPlan' : `subscription.plans.${id}.buy`)}
                  disabled={isUnavailable || isCurrentPlan(id)}
                  isBusy={purchase.isPending && purchase.variables === id}
                  onPress={() => purchase.mutate(id)}
                />
              </Card>
            ))}
          </Columns>
        )}
      </QueryView>
      <Button variant="text" label={t('subscription.restore')} disabled={isUnavailable} onPress={restorePurchase} />
    </>
  );
}
