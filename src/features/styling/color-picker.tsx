import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame, type ValueFieldProps } from '../../ui/form/field-frame';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { getMeterColors } from '../../ui/meter-colors';
import { useAppTheme } from '../../ui/theme';
import { Swatch } from './swatch';

const PALETTE = [
  { name: 'amber', color: '#e09b00' },
  { name: 'orange', color: '#e8590c' },
  { name: 'pink', color: '#d6336c' },
  { name: 'violet', color: '#7048e8' },
  { name: 'blue', color: '#1c7ed6' },
  { name: 'teal', color: '#0ca678' },
] as const;

export function ColorPicker({ label, value, onChange }: ValueFieldProps<string>): ReactElement {
  const { t } = useTranslation();
  const theme = useAppTheme();
  return (
    <FieldFrame label={label}>
      <Row role="radiogroup" aria-label={label} wrap>
        {PALETTE.map(({ name, color }) => (
          <Swatch
            key={name}
            label={t(`styling.colors.${name}`)}
            backgroundColor={getMeterColors(color, theme).mark}
            isSelected={color === value}
            onPress={() => onChange(color)}
          >
            {color === value && <Icon source={Check} color={theme.colors.surface} />}
          </Swatch>
        ))}
      </Row>
    </FieldFrame>
  );
}
