import { router, useIsFocused } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CloudServices } from '../../cloud/cloud-services';
import { Card, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useServices } from '../shell/services';
import { useDeviceSetting } from '../shell/store-context';
import { SUPPORTER_TIER_SETTING, useSupporterStatus } from './use-supporter-status';

export function SupporterSettings(): ReactElement {
  const { t } = useTranslation();
  const { cloud } = useServices();
  const tier = useDeviceSetting(SUPPORTER_TIER_SETTING);
  const isFocused = useIsFocused();
  return (
    <Section title={t('supporter.settingsSection')}>
      <Card isList>
        <ListRow
          icon={Heart}
          title={tier ? t('supporter.tierName', { tier }) : t('supporter.title')}
          description={t(tier ? 'supporter.thanks' : 'supporter.settingsHint')}
          onPress={() => router.navigate('/supporter')}
        />
      </Card>
      {cloud && tier && isFocused ? <TierRefresher cloud={cloud} /> : null}
    </Section>
  );
}

/** Checks on mount whether the stored tier still holds. Without a tier, Settings makes no request. */
function TierRefresher({ cloud }: { cloud: CloudServices }): null {
  useSupporterStatus(cloud);
  return null;
}
