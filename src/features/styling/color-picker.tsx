import Check from 'lucide-react-native/icons/check';
import Pipette from 'lucide-react-native/icons/pipette';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PALETTE } from '../../domain/styling/palette';
import { FieldFrame, type ValueFieldProps } from '../../ui/form/field-frame';
import { PickerButton } from '../../ui/form/picker-button';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { MeterAvatar } from '../../ui/meter-avatar';
import { useMeterColors } from '../../ui/meter-colors';
import { useAppTheme } from '../../ui/theme';
import { CustomColorDialog } from './custom-color-dialog';
import { Swatch } from './swatch';

interface ColorPickerProps extends ValueFieldProps<string> {
  /** The meter's icon, for the preview of a custom color. */
  icon: string;
}

export function ColorPicker({ label, value, icon, onChange }: ColorPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isCustom = !PALETTE.some(({ color }) => color === value);
  const style = { color: value, icon };
  return (
    <>
      <FieldFrame label={label}>
        <Row role="radiogroup" aria-label={label} wrap>
          {PALETTE.map(({ name, color }) => (
            <ColorSwatch
              key={name}
              label={t(`styling.colors.${name}`)}
              color={color}
              isSelected={color === value}
              onPress={() => onChange(color)}
            />
          ))}
        </Row>
      </FieldFrame>
      <PickerButton
        label={t('styling.custom.title')}
        text={isCustom ? value.toUpperCase() : t('form.choose')}
        icon={Pipette}
        leading={isCustom && <MeterAvatar meter={style} size={28} />}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <CustomColorDialog
          initialStyle={style}
          onSubmit={(color) => {
            setIsDialogOpen(false);
            onChange(color);
          }}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

interface ColorSwatchProps {
  label: string;
  color: string;
  isSelected: boolean;
  onPress: () => void;
}

function ColorSwatch({ color, ...swatch }: ColorSwatchProps): ReactElement {
  const { surface } = useAppTheme().colors;
  const { mark } = useMeterColors(color);
  return (
    <Swatch {...swatch} backgroundColor={mark}>
      {swatch.isSelected && <Icon source={Check} color={surface} />}
    </Swatch>
  );
}
