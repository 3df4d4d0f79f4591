import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Icon } from '../icon';
import { ListRow } from '../list-row';
import { Sheet } from '../overlay/sheet';
import { Text } from '../text';
import { spacing } from '../theme';
import { OverlayTextField } from './overlay-text-field';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

export interface SelectSheetProps<Value> {
  title: string;
  /** Explains the effect of a change. */
  hint?: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onDismiss: () => void;
}

export function SelectSheet<Value>({
  title,
  hint,
  options,
  value,
  onChange,
  onDismiss,
}: SelectSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = options.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(query.trim().toLowerCase()),
  );
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
        <View style={styles.aboveList}>
          <OverlayTextField
            label={t('common.search')}
            initialValue=""
            onChange={setQuery}
            autoCorrect={false}
          />
        </View>
      )}
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={matches}
        initialNumToRender={16}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          hint && query === '' ? (
            <Text tone="muted" style={styles.aboveList}>
              {hint}
            </Text>
          ) : null
        }
        ListEmptyComponent={<ListRow title={t('common.noMatches')} tone="muted" />}
        renderItem={({ item }) => (
          <ListRow
            role="radio"
            aria-checked={item.value === value}
            title={item.label}
            description={item.description}
            leading={item.leading}
            trailing={item.value === value ? <Icon source={Check} /> : null}
            onPress={() => {
              onDismiss();
              onChange(item.value);
            }}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  aboveList: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
