import Car from 'lucide-react-native/icons/car';
import Droplets from 'lucide-react-native/icons/droplets';
import Flame from 'lucide-react-native/icons/flame';
import Gauge from 'lucide-react-native/icons/gauge';
import Minus from 'lucide-react-native/icons/minus';
import Sigma from 'lucide-react-native/icons/sigma';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findMeter } from '../../domain/household';
import { listActiveMeters } from '../../domain/meters/arrangement';
import {
  VIRTUAL_PRESET_NAMES,
  VIRTUAL_PRESETS,
  type VirtualPresetName,
} from '../../domain/meters/virtual-presets';
import { useFormatter } from '../../i18n/formatter-context';
import { Card } from '../../ui/card';
import type { IconSource } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { MenuSheet } from '../../ui/overlay/menu-button';
import { createTariffInputs } from '../readings/tariff-inputs';
import { useHousehold } from '../shell/store-context';
import { adoptKindAndUnit, type MeterForm, type MeterFormValues } from './meter-form';
import { createPresetSources, toSourceValues } from './source-form';

const PRESET_ICONS: Record<VirtualPresetName, IconSource> = {
  germanGas: Flame,
  ukGas: Flame,
  coldPlusHot: Droplets,
  mainMinusSub: Minus,
  kmToLitres: Car,
  custom: Sigma,
};

function getRealMeterValues(
  form: MeterForm,
): Pick<MeterFormValues, 'kind' | 'unit' | 'mode' | 'startValues'> {
  const { kind, unit, mode, startValues } = form.getValues();
  return { kind, unit, mode, startValues: { ...startValues } };
}

export function PresetPicker({ form }: { form: MeterForm }): ReactElement {
  const { t } = useTranslation();
  const household = useHousehold();
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  // The form as it was before the first preset, for "A real meter after all".
  const [realMeterValues, setRealMeterValues] = useState(() => getRealMeterValues(form));
  const isVirtual = useWatch({ control: form.control, name: 'mode' }) === 'virtual';

  const getMeterName = (presetName: VirtualPresetName): string =>
    t(`virtualMeters.presets.${presetName}.meterName`);
  const proposeName = (name: string): void => {
    const isUserChosen = !['', ...VIRTUAL_PRESET_NAMES.map(getMeterName)].includes(
      form.getValues('name'),
    );
    if (!isUserChosen) form.setValue('name', name);
  };

  const applyPreset = (presetName: VirtualPresetName): void => {
    if (!isVirtual) setRealMeterValues(getRealMeterValues(form));
    const preset = VIRTUAL_PRESETS[presetName];
    const sources = createPresetSources(t, preset, listActiveMeters(household));
    const result = preset.result ?? findMeter(household, sources[0].meterId);
    if (result) adoptKindAndUnit(form, result);
    proposeName(getMeterName(presetName));
    form.setValue('startValues', createTariffInputs([], formatter));
    form.setValue(
      'sources',
      sources.map((source) => toSourceValues(source, formatter)),
    );
    form.setValue('mode', 'virtual');
    form.clearErrors(['sources', 'startValues']);
  };

  const revertToCounter = (): void => {
    proposeName('');
    form.setValue('sources', []);
    adoptKindAndUnit(form, realMeterValues);
    form.setValue('startValues', realMeterValues.startValues);
    form.setValue('mode', realMeterValues.mode);
    form.clearErrors('sources');
  };

  const presetItems = VIRTUAL_PRESET_NAMES.map((name) => ({
    label: t(`virtualMeters.presets.${name}.label`),
    description: t(`virtualMeters.presets.${name}.description`),
    icon: PRESET_ICONS[name],
    onPress: () => applyPreset(name),
  }));
  return (
    <Card isList>
      <ListRow
        icon={Sigma}
        title={isVirtual ? t('virtualMeters.changePreset') : t('virtualMeters.title')}
        description={isVirtual ? undefined : t('virtualMeters.description')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={t('virtualMeters.title')}
          items={[
            ...presetItems,
            isVirtual && {
              label: t('virtualMeters.realMeter'),
              icon: Gauge,
              onPress: revertToCounter,
            },
          ]}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Card>
  );
}
