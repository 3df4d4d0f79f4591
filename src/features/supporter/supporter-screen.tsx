import { useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { CloudServices } from '../../cloud/cloud-services';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column, ResponsiveGrid } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { usePrompt } from '../../ui/overlay/prompt';
import { Screen } from '../../ui/screen';
import { useAppTheme } from '../../ui/theme';
import { useServices } from '../shell/services';
import { describeStoreError } from './describe-store-error';
import { FreeOfferCard, IntroCard, SubscriptionCard } from './status-cards';
import { TierList } from './tier-list';
import { useStoreActions } from './use-store-actions';
import { useSupporterStatus } from './use-supporter-status';

export function SupporterScreen(): ReactElement {
  const { t } = useTranslation();
  const { cloud } = useServices();
  return (
    <Screen width="wide" title={t('supporter.title')}>
      {cloud ? (
        <Storefront cloud={cloud} />
      ) : (
        <EmptyState
          icon={CloudOff}
          title={t('supporter.storeUnavailable')}
          message={t('supporter.storeNotSetUp')}
        />
      )}
    </Screen>
  );
}

function Storefront({ cloud }: { cloud: CloudServices }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const showPrompt = usePrompt();
  const status = useSupporterStatus(cloud);
  const prices = useQuery({
    queryKey: ['supporterPrices'],
    queryFn: () => cloud.supporters.listPrices(),
  });
  const actions = useStoreActions(cloud.supporters, (error) => {
    void showPrompt({ ...describeStoreError(t, error), choices: [] });
  });

  const refetchQueries = (): void => void Promise.all([status.refetch(), prices.refetch()]);
  if (status.isError) {
    return (
      <EmptyState icon={CloudOff} {...describeStoreError(t, status.error)}>
        <Button label={t('common.tryAgain')} isBusy={status.isFetching} onPress={refetchQueries} />
      </EmptyState>
    );
  }
  if (status.isPending || prices.isPending) {
    return (
      <ActivityIndicator
        aria-label={t('supporter.loading')}
        size="large"
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }

  const { subscription, isFreeOfferAvailable, paymentFailureMessage } = status.data;
  const paidTier = subscription && subscription.state !== 'freeOffer' ? subscription.tier : null;
  return (
    <ResponsiveGrid>
      <Column gap="md">
        {paymentFailureMessage ? (
          <Notice
            severity="error"
            title={t('supporter.paymentFailed')}
            message={paymentFailureMessage}
          />
        ) : null}
        {subscription ? (
          <SubscriptionCard subscription={subscription} actions={actions} />
        ) : (
          <IntroCard />
        )}
        {isFreeOfferAvailable && <FreeOfferCard actions={actions} />}
      </Column>
      {prices.data?.length ? (
        <TierList prices={prices.data} paidTier={paidTier} actions={actions} />
      ) : (
        <Notice message={t('supporter.paidTiersUnavailable')}>
          {prices.isError && (
            <Button variant="text" label={t('common.tryAgain')} onPress={refetchQueries} />
          )}
        </Notice>
      )}
    </ResponsiveGrid>
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1 } });
