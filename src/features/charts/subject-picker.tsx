import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChartSubject } from '../../domain/charts/chart-subject';
import { toMeterOption } from '../../ui/form/meter-option';
import { SelectSheet, type Option } from '../../ui/form/select-sheet';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { radius, spacing, TOUCH_TARGET, useAppTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface SubjectPickerProps {
  subjects: ChartSubject[];
  subject: ChartSubject;
  onChange: (subjectKey: string) => void;
}

export function SubjectPicker({ subjects, subject, onChange }: SubjectPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);

  const toOption = ({ key, name, meters, groupMeters }: ChartSubject): Option<string> => {
    if (!groupMeters) return toMeterOption(meters[0]);
    const names = meters.map((meter) => meter.name).join(' + ');
    return {
      value: key,
      label: name,
      description: t('charts.group', { unit: meters[0].unit, names }),
      leading: (
        <View style={[styles.groupAvatar, { backgroundColor: colors.surfaceVariant }]}>
          <Icon source={Layers} size={16} />
        </View>
      ),
    };
  };

  return (
    <>
      <Touchable
        aria-label={`${t('charts.subject')}: ${subject.name}`}
        onPress={() => setIsOpen(true)}
        style={[styles.button, { backgroundColor: colors.surface }]}
      >
        {toOption(subject).leading}
        <Text variant="titleMedium" numberOfLines={1} style={styles.name}>
          {subject.name}
        </Text>
        <Text tone="muted">{subject.meters[0].unit}</Text>
        <Icon source={ChevronDown} size={18} tone="muted" />
      </Touchable>
      {isOpen && (
        <SelectSheet
          title={t('charts.subject')}
          options={subjects.map(toOption)}
          value={subject.key}
          onChange={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radius.control,
  },
  name: { flex: 1 },
  groupAvatar: { padding: 7, borderRadius: radius.control },
});
