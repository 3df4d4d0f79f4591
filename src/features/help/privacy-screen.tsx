import { router } from 'expo-router';
import Cloud from 'lucide-react-native/icons/cloud';
import FileText from 'lucide-react-native/icons/file-text';
import Heart from 'lucide-react-native/icons/heart';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { CLOUD_MODE } from '../../cloud/cloud-mode';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconHeading } from '../../ui/card-headings';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useServices } from '../shell/services';
import { useDeviceSetting } from '../shell/store-context';
import { ContactRow } from './help-rows';

const ICONS_BY_TOPIC = {
  cloud: Cloud,
  payments: Heart,
  scanning: ScanLine,
  sharing: FileText,
  lock: LockKeyhole,
};

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const { cloud } = useServices();
  return (
    <Screen title={t('privacy.title')}>
      <Column gap="sm">
        <Text role="heading" aria-level={2} variant="headlineSmall">
          {t('privacy.headline')}
        </Text>
        <Text variant="bodyLarge" tone="muted">
          {t('privacy.summary')}
        </Text>
      </Column>
      {cloud ? <ServerTopics /> : <Notice message={t('privacy.cloudState.notSetUp')} />}
      <TopicCard topic="scanning">
        {Platform.OS !== 'web' && <Text>{t('privacy.mlKitNote')}</Text>}
      </TopicCard>
      <TopicCard topic="sharing" />
      <TopicCard topic="lock" />
      <Card isList>
        <ContactRow />
      </Card>
    </Screen>
  );
}

function ServerTopics(): ReactElement {
  const { t } = useTranslation();
  const isCloudOn = useDeviceSetting(CLOUD_MODE) === 'on';
  return (
    <>
      <TopicCard topic="cloud">
        <Text variant="titleSmall">
          {t(isCloudOn ? 'privacy.cloudState.on' : 'privacy.cloudState.off')}
        </Text>
        <Button
          variant="secondary"
          label={t('privacy.cloudSettings')}
          onPress={() => router.navigate('/backup')}
        />
      </TopicCard>
      <TopicCard topic="payments" />
    </>
  );
}

interface TopicCardProps {
  topic: keyof typeof ICONS_BY_TOPIC;
  children?: ReactNode;
}

function TopicCard({ topic, children }: TopicCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <IconHeading
        level={3}
        icon={ICONS_BY_TOPIC[topic]}
        title={t(`privacy.topics.${topic}.title`)}
      />
      <Text>{t(`privacy.topics.${topic}.text`)}</Text>
      {children}
    </Card>
  );
}
