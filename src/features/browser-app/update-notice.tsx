import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BrowserApp } from '../../device/browser-app/browser-app-types';
import { waitUnlessCancelled } from '../../domain/job-stage';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useJobDialog } from '../../ui/overlay/use-job-dialog';
import { useDevice } from '../shell/services';
import { useBrowserAppStatus } from './use-browser-app-status';

/** Its button reloads the page, so it belongs only on screens without a form. */
export function UpdateNotice(): ReactElement | null {
  const { browserApp } = useDevice();
  return browserApp && <BrowserUpdateNotice browserApp={browserApp} />;
}

function BrowserUpdateNotice({ browserApp }: { browserApp: BrowserApp }): ReactElement | null {
  const { t } = useTranslation();
  const { hasUpdate } = useBrowserAppStatus(browserApp);
  const { runJob, dialog } = useJobDialog();
  if (!hasUpdate) return null;

  // Activation waits for running downloads. The dialog keeps the user out of forms meanwhile.
  const applyUpdate = (): void => {
    void runJob(t('browserApp.update.progress'), async (control) => {
      await waitUnlessCancelled(control, browserApp.activateUpdate());
      browserApp.reloadPage();
    });
  };
  return (
    <>
      <Notice title={t('browserApp.update.title')} message={t('browserApp.update.message')}>
        <Button label={t('browserApp.update.action')} onPress={applyUpdate} />
      </Notice>
      {dialog}
    </>
  );
}
