import MonitorDown from 'lucide-react-native/icons/monitor-down';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BrowserApp } from '../../device/browser-app/browser-app-types';
import { Card, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { usePrompt } from '../../ui/overlay/prompt';
import { useDevice } from '../shell/services';
import { useBrowserAppStatus } from './use-browser-app-status';

export function BrowserAppSettings(): ReactElement | null {
  const { browserApp } = useDevice();
  return browserApp && <BrowserAppSection browserApp={browserApp} />;
}

function BrowserAppSection({ browserApp }: { browserApp: BrowserApp }): ReactElement {
  const { t } = useTranslation();
  const showPrompt = usePrompt();
  const { installation, offlineCache, isStoragePersistent } = useBrowserAppStatus(browserApp);

  const installApp = async (): Promise<void> => {
    if (installation === 'promptAvailable') return browserApp.showInstallPrompt();
    await showPrompt({
      title: t('browserApp.install.title'),
      message: t('browserApp.install.instructions'),
      choices: [],
    });
  };
  const requestPersistentStorage = async (): Promise<void> => {
    if (await browserApp.requestPersistentStorage()) return;
    await showPrompt({
      title: t('browserApp.storage.refusedTitle'),
      message: t('browserApp.storage.refusedMessage'),
      choices: [],
    });
  };

  return (
    <Section title={t('browserApp.settingsSection')}>
      <Card isList>
        {installation !== 'installed' && (
          <ListRow
            icon={MonitorDown}
            title={t('browserApp.install.title')}
            description={t('browserApp.install.hint')}
            onPress={() => void installApp()}
          />
        )}
        {isStoragePersistent ? (
          <ListRow
            icon={ShieldCheck}
            title={t('browserApp.storage.persistent')}
            description={t('browserApp.storage.persistentHint')}
          />
        ) : (
          <ListRow
            icon={ShieldAlert}
            title={t('browserApp.storage.request')}
            description={t('browserApp.storage.requestHint')}
            onPress={() => void requestPersistentStorage()}
          />
        )}
        <ListRow
          icon={WifiOff}
          title={t('browserApp.offline.title')}
          description={t(`browserApp.offline.${offlineCache}`)}
        />
      </Card>
    </Section>
  );
}
