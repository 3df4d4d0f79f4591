import { usePathname } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { radius, spacing, useAppTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { DESTINATIONS, openDestination } from './destinations';

export function TabBar(): ReactElement {
  const { bottom, left, right } = useSafeAreaInsets();
  const safeArea = { paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return (
    <DestinationList style={{ ...styles.tabBar, ...safeArea }} itemStyle={styles.tabBarItem} />
  );
}

export function NavigationRail(): ReactElement {
  const { top, left } = useSafeAreaInsets();
  return (
    <DestinationList
      style={{ paddingTop: top + spacing.sm, paddingLeft: left }}
      itemStyle={styles.railItem}
    />
  );
}

/** While a screen is open above the tabs, the tab beneath it stays selected. */
function useSelectedPath(): string {
  const pathname = usePathname();
  const [selectedPath, setSelectedPath] = useState('/');
  const isDestination = DESTINATIONS.some(({ path }) => path === pathname);
  if (isDestination && pathname !== selectedPath) setSelectedPath(pathname);
  return selectedPath;
}

function DestinationList({
  style,
  itemStyle,
}: {
  style: ViewStyle;
  itemStyle: ViewStyle;
}): ReactElement {
  const { colors } = useAppTheme();
  const selectedPath = useSelectedPath();
  return (
    <View role="tablist" style={[style, { backgroundColor: colors.surface }]}>
      {DESTINATIONS.map((destination) => (
        <DestinationTab
          key={destination.path}
          destination={destination}
          isSelected={destination.path === selectedPath}
          style={itemStyle}
        />
      ))}
    </View>
  );
}

interface DestinationTabProps {
  destination: (typeof DESTINATIONS)[number];
  isSelected: boolean;
  style: ViewStyle;
}

const DestinationTab = memo(function DestinationTab({
  destination: { path, labelKey, icon },
  isSelected,
  style,
}: DestinationTabProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={() => openDestination(path)}
      style={[styles.item, style]}
    >
      <View style={[styles.indicator, isSelected && { backgroundColor: colors.primary }]}>
        <Icon source={icon} size={20} tone={isSelected ? 'inverse' : 'muted'} />
      </View>
      <Text
        variant="labelMedium"
        tone={isSelected ? 'normal' : 'muted'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {t(labelKey)}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tabBar: { flexDirection: 'row' },
  tabBarItem: { flex: 1 },
  railItem: { width: 96, paddingVertical: spacing.md },
  item: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  indicator: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
