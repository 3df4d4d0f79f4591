import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame, type ValueFieldProps } from '../../ui/form/field-frame';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { isMeterIconName, METER_ICONS } from '../../ui/meter-icons';
import { useAppTheme } from '../../ui/theme';
import { Swatch } from './swatch';

const ICON_NAMES = Object.keys(METER_ICONS).filter(isMeterIconName);

export function IconPicker({ label, value, onChange }: ValueFieldProps<string>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <FieldFrame label={label}>
      <Row role="radiogroup" aria-label={label} wrap>
        {ICON_NAMES.map((name) => (
          <Swatch
            key={name}
            label={t(`styling.icons.${name}`)}
            backgroundColor={name === value ? colors.primary : colors.surface}
            isSelected={name === value}
            onPress={() => onChange(name)}
          >
            <Icon source={METER_ICONS[name]} tone={name === value ? 'inverse' : 'normal'} />
          </Swatch>
        ))}
      </Row>
    </FieldFrame>
  );
}
