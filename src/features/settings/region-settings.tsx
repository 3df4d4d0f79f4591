import Coins from 'lucide-react-native/icons/coins';
import Globe from 'lucide-react-native/icons/globe';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { saveEditedFields } from '../../db/record-writes';
import { listCurrencies } from '../../domain/currencies';
import type { HouseholdSettings } from '../../domain/household-settings';
import { listTimeZones } from '../../domain/time/time-zone';
import { LANGUAGE_OPTIONS } from '../../i18n/language';
import { Card, Section } from '../../ui/card';
import { SelectSheet, type Option, type SelectSheetProps } from '../../ui/form/select-sheet';
import type { IconSource } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { LANGUAGE_SETTING } from '../shell/localization-provider';
import { useDeviceSetting, useHousehold } from '../shell/store-context';
import { useWrite } from '../shell/use-write';

/** Lists the current value first, also if `values` does not hold it. */
function listOptions(currentValue: string, values: readonly string[]): Option<string>[] {
  return [...new Set([currentValue, ...values])].map((value) => ({
    value,
    label: value.replaceAll('_', ' '),
  }));
}

export function RegionSettings(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useHousehold();
  const language = useDeviceSetting(LANGUAGE_SETTING);
  const write = useWrite();
  const updateSettings = (changes: Partial<HouseholdSettings>): void => {
    void write((writer) =>
      saveEditedFields(writer, 'householdSettings', settings, { ...settings, ...changes }),
    );
  };
  return (
    <Section title={t('settings.region')}>
      <Card isList>
        <SelectRow
          icon={Languages}
          title={t('settings.language')}
          options={[{ value: null, label: t('settings.deviceLanguage') }, ...LANGUAGE_OPTIONS]}
          value={language}
          onChange={(value) =>
            void write((writer) => writer.setDeviceSetting(LANGUAGE_SETTING, value))
          }
        />
        <SelectRow
          icon={Coins}
          title={t('settings.currency')}
          hint={t('settings.currencyHint')}
          options={listOptions(settings.currency, listCurrencies())}
          value={settings.currency}
          onChange={(currency) => updateSettings({ currency })}
        />
        <SelectRow
          icon={Globe}
          title={t('settings.timeZone')}
          hint={t('settings.timeZoneHint')}
          options={listOptions(settings.timeZone, listTimeZones())}
          value={settings.timeZone}
          onChange={(timeZone) => updateSettings({ timeZone })}
        />
      </Card>
    </Section>
  );
}

function SelectRow<Value>({
  icon,
  ...sheet
}: Omit<SelectSheetProps<Value>, 'onDismiss'> & { icon: IconSource }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selected = sheet.options.find((option) => option.value === sheet.value);
  return (
    <>
      <ListRow
        icon={icon}
        title={sheet.title}
        description={selected?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SelectSheet {...sheet} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
