import { router } from 'expo-router';
import SolarPanel from 'lucide-react-native/icons/solar-panel';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { measureLatestYear } from '../../domain/solar/solar-balance';
import {
  findSolarSystem,
  listSolarSystems,
  type SolarSystem,
} from '../../domain/solar/solar-system';
import { Card } from '../../ui/card';
import { describeRange } from '../../ui/chart/chart-labels';
import { useChartLocale } from '../../ui/chart/use-chart-locale';
import { ListRow } from '../../ui/list-row';
import { useHousehold } from '../shell/store-context';
import { UnusualUseNotice } from '../unusual-use/unusual-use-notice';

/** Replaces the form for a new meter. */
export function SolarSetupLink(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isList>
      <ListRow
        icon={SolarPanel}
        title={t('solar.setup.title')}
        description={t('solar.setup.description')}
        onPress={() => router.replace('/solar/new')}
      />
    </Card>
  );
}

export function HouseholdSolarLinks(): ReactElement[] {
  return listSolarSystems(useHousehold())
    .filter(({ houseUse }) => !houseUse.archived)
    .map((system) => <SolarLink key={system.houseUse.id} system={system} />);
}

/** Also shows unusual house use, which a reading of any of the system's meters can reveal. */
export function MeterSolarLink({ meterId }: { meterId: string }): ReactElement | null {
  const system = findSolarSystem(useHousehold(), meterId);
  if (!system) return null;
  return (
    <>
      {meterId !== system.houseUse.id && <UnusualUseNotice meter={system.houseUse} />}
      <SolarLink system={system} />
    </>
  );
}

function SolarLink({ system }: { system: SolarSystem }): ReactElement {
  const locale = useChartLocale();
  const { t, formatter } = locale;
  const balance = measureLatestYear(useHousehold(), system);
  const texts =
    balance && balance.selfSufficiency !== null
      ? {
          title: t('solar.selfSufficient', {
            percent: formatter.formatPercent(balance.selfSufficiency),
          }),
          description: `${t('solar.title')} · ${describeRange(locale, balance.range)}`,
        }
      : { title: t('solar.title'), description: balance ? undefined : t('solar.empty.title') };
  return (
    <Card isList>
      <ListRow
        {...texts}
        icon={Sun}
        onPress={() => router.navigate(`/solar/${system.houseUse.id}`)}
      />
    </Card>
  );
}
