import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listActiveMeters } from '../../domain/meters/arrangement';
import { METER_PLACEHOLDER, type FaqLink } from '../../i18n/faq/faq-entry';
import { Button } from '../../ui/button';
import { toMeterOption } from '../../ui/form/meter-option';
import { SelectSheet } from '../../ui/form/select-sheet';
import { DESTINATIONS, openDestination } from '../shell/destinations';
import { useHousehold } from '../shell/store-context';

function openPath(path: string): void {
  const isTab = DESTINATIONS.some((destination) => destination.path === path);
  if (isTab) openDestination(path);
  else router.navigate(path);
}

export function FaqLinkButton({ labelKey, path }: FaqLink): ReactElement {
  const { t } = useTranslation();
  return path.includes(METER_PLACEHOLDER) ? (
    <MeterLinkButton label={t(labelKey)} path={path} />
  ) : (
    <LinkButton label={t(labelKey)} onPress={() => openPath(path)} />
  );
}

/** Asks for the meter only if there is a choice. */
function MeterLinkButton({ label, path }: { label: string; path: string }): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const meters = listActiveMeters(useHousehold()).filter(({ mode }) => mode === 'counter');
  const openForMeter = (meterId: string): void =>
    openPath(path.replace(METER_PLACEHOLDER, encodeURIComponent(meterId)));

  if (meters.length === 0)
    return <LinkButton label={t('help.links.addMeter')} onPress={() => openPath('/meters/new')} />;
  if (meters.length === 1)
    return <LinkButton label={label} onPress={() => openForMeter(meters[0].id)} />;
  return (
    <>
      <LinkButton label={label} onPress={() => setIsChoosing(true)} />
      {isChoosing && (
        <SelectSheet
          title={t('help.links.chooseMeter')}
          options={meters.map(toMeterOption)}
          value=""
          onChange={openForMeter}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

function LinkButton(props: { label: string; onPress: () => void }): ReactElement {
  return <Button {...props} variant="secondary" icon={ArrowRight} />;
}
