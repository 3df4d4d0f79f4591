import Gift from 'lucide-react-native/icons/gift';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Subscription } from '../../cloud/supporter-store';
import { useFormatter } from '../../i18n/formatter-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconHeading } from '../../ui/card-headings';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { StoreActions } from './use-store-actions';

export function IntroCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <IconHeading level={2} icon={HeartHandshake} title={t('supporter.introTitle')} />
      <Text tone="muted">{t('supporter.intro')}</Text>
    </Card>
  );
}

interface SubscriptionCardProps {
  subscription: Subscription;
  actions: StoreActions;
}

export function SubscriptionCard({ subscription, actions }: SubscriptionCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { tier, state, periodEndsAt } = subscription;
  return (
    <Card>
      <IconHeading level={2} icon={HeartHandshake} title={t('supporter.thanks')} />
      <Column accessible role="status" gap="xs">
        <Text variant="headlineMedium">{t('supporter.tierName', { tier })}</Text>
        <Text variant="bodyLarge" tone={state === 'pastDue' ? 'warning' : 'muted'}>
          {t(`supporter.state.${state}`, { date: formatDate(periodEndsAt) })}
        </Text>
      </Column>
      {state !== 'freeOffer' && (
        <Button
          variant="secondary"
          label={t(`supporter.manage.${state}`)}
          isBusy={actions.pendingAction === 'manage'}
          onPress={() => actions.runAction('manage')}
        />
      )}
    </Card>
  );
}

export function FreeOfferCard({ actions }: { actions: StoreActions }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <IconHeading level={2} icon={Gift} title={t('supporter.freeOfferTitle')} />
      <Text tone="muted">{t('supporter.freeOffer')}</Text>
      <Button
        variant="secondary"
        label={t('supporter.claimFreeOffer')}
        disabled={actions.pendingAction !== null}
        isBusy={actions.pendingAction === 'claimFreeOffer'}
        onPress={() => actions.runAction('claimFreeOffer')}
      />
    </Card>
  );
}
