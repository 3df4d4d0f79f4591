import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '../../ui/navigate-back';
import { useSnackbar } from '../../ui/overlay/snackbar';
import { NotFoundScreen } from '../shell/not-found-screen';
import { useWrite } from '../shell/use-write';
import { useHasPin } from './lock-context';
import { PinChallenge } from './pin-challenge';
import { PinPadScreen } from './pin-pad-screen';
import { removePin } from './pin-storage';

export function RemovePinScreen(): ReactElement {
  const { t } = useTranslation();
  const write = useWrite();
  const showSnackbar = useSnackbar();
  const [hadPinOnMount] = useState(useHasPin());
  if (!hadPinOnMount) return <NotFoundScreen />;

  const removePinAndLeave = async (): Promise<void> => {
    if (!(await write(removePin))) return;
    showSnackbar(t('lock.pinRemoved'));
    navigateBack();
  };
  return (
    <PinPadScreen title={t('lock.removePin')}>
      <PinChallenge
        title={t('lock.enterCurrentPin')}
        submitLabel={t('common.remove')}
        onSuccess={() => void removePinAndLeave()}
      />
    </PinPadScreen>
  );
}
