import { isRunning, type ProductId } from '@flatshare/contract';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import {
  Callout,
  ListRow,
  OptionCards,
  PageIntro,
  PrimaryButton,
  QueryStates,
  Screen,
  SectionPanel,
  showProblem,
  TextButton,
} from '../components/ui';
import { useFormExit } from '../components/use-form-exit';
import { billing } from '../device/billing';
import { useAdDetail } from '../fetch/ads';
import { useProfile } from '../fetch/profile';
import { buyProduct, restorePurchases, useProducts } from '../fetch/purchases';
import { t } from '../locales';
import type { ScreenProps } from '../route-params';
import { useIsOffline } from '../stores/connection';
import {
  formatCalendarDate,
  formatDeadline,
  toCalendarDate,
} from '../utils/dates';
import { showToast } from '../utils/toast';

/** Says why Message led here, and that waiting is a choice too. */
function EarlyContactNotice({ adId }: { adId: string }): ReactNode {
  const ad = useAdDetail(adId).data;
  const until = ad?.earlyAccessUntil;
  if (!until || !isRunning({ until, now: new Date() })) return null;
  return (
    <Callout
      icon="clock-outline"
      message={t(ad.isSample ? 'upgrade.sampleIsNew' : 'upgrade.adIsNew', {
        when: formatDeadline(until),
      })}
    />
  );
}

export function UpgradeScreen({ route }: ScreenProps<'Upgrade'>): ReactNode {
  const adId = route.params?.adId;
  const profile = useProfile().data;
  const products = useProducts();
  const isOffline = useIsOffline();
  const [productId, setProductId] = useState<ProductId>('premium_month');
  const purchase = useMutation({
    mutationFn: buyProduct,
    onError: showProblem,
  });
  const restoring = useMutation({
    mutationFn: restorePurchases,
    onSuccess: (isPremium) =>
      showToast({
        message: t(isPremium ? 'upgrade.restored' : 'upgrade.nothingToRestore'),
      }),
    onError: showProblem,
  });
  useFormExit({
    hasChanges: false,
    doneMessage: purchase.data === true && t('upgrade.bought'),
  });

  const premiumUntil = profile?.plan === 'premium' && profile.premiumUntil;
  const product = products.data?.find(({ id }) => id === productId);

  return (
    <Screen
      isScrolling
      title={t('upgrade.title')}
      footer={
        product && (
          <>
            {!premiumUntil && (
              <PrimaryButton
                label={t('upgrade.buy', { price: product.price })}
                isBusy={purchase.isPending}
                isDisabled={isOffline}
                onPress={() => purchase.mutate(product.id)}
              />
            )}
            <TextButton
              label={t('upgrade.restore')}
              isBusy={restoring.isPending}
              isDisabled={isOffline}
              onPress={restoring.mutate}
            />
          </>
        )
      }
    >
      <PageIntro title={t('upgrade.headline')} message={t('upgrade.pitch')} />
      {adId && !premiumUntil && <EarlyContactNotice adId={adId} />}
      <SectionPanel>
        <ListRow
          icon="lightning-bolt-outline"
          title={t('upgrade.earlyContact')}
          subtitle={t('upgrade.earlyContactDetail')}
        />
        <ListRow
          icon="rocket-launch-outline"
          title={t('upgrade.boost')}
          subtitle={t('upgrade.boostDetail')}
        />
      </SectionPanel>
      {premiumUntil ? (
        <Callout
          tone="success"
          icon="check-circle-outline"
          message={t('upgrade.active', {
            day: formatCalendarDate({
              day: toCalendarDate(new Date(premiumUntil)),
              now: new Date(),
            }),
          })}
        />
      ) : (
        <QueryStates
          query={products}
          isEmpty={(offered) => offered.length === 0}
          empty={<Callout tone="warning" message={t('upgrade.unavailable')} />}
        >
          {(offered) => (
            <>
              <OptionCards
                label={t('upgrade.plan')}
                options={offered.map(({ id, price }) => ({
                  value: id,
                  label: t(`upgrade.product.${id}`),
                  detail: price,
                }))}
                value={productId}
                onChange={setProductId}
              />
              {billing.isTest && (
                <Callout tone="neutral" message={t('upgrade.test')} />
              )}
            </>
          )}
        </QueryStates>
      )}
    </Screen>
  );
}
