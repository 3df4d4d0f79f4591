import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './icon';
import { Row } from './layout';
import { MenuButton, type MenuItem } from './overlay/menu-button';
import { FLOATING_BUTTON_CLEARANCE } from './screen';
import { radius, spacing, TOUCH_TARGET, useAppTheme } from './theme';

/** The column of handles. Wherever the drag gesture can start, it prevents scrolling on a phone. */
const DRAG_AREA = { left: 0, width: spacing.lg + TOUCH_TARGET };
/** The list reports a move when its spring ends. Reanimated 4 ignores the list's own thresholds. */
const DROP_SPRING = { energyThreshold: 0.001 };

interface ReorderListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  getLabel: (item: Item) => string;
  renderContent: (item: Item) => ReactNode;
  /** Entries of the row's menu that precede the move commands. */
  getMenuItems?: (item: Item) => MenuItem[];
  /** A heading row has no card behind it. */
  isHeading?: (item: Item) => boolean;
  onMove: (fromIndex: number, toIndex: number) => void;
  header?: ReactElement;
}

/** A list ordered by drag, or through each row's menu for keyboards and screen readers. */
export function ReorderList<Item>({
  items,
  getKey,
  getLabel,
  renderContent,
  getMenuItems,
  isHeading,
  onMove,
  header,
}: ReorderListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const paddingBottom = useSafeAreaInsets().bottom + FLOATING_BUTTON_CLEARANCE;

  const listMoveCommands = (index: number): MenuItem[] =>
    [
      { label: t('common.moveToTop'), icon: ArrowUpToLine, toIndex: 0 },
      { label: t('common.moveUp'), icon: ArrowUp, toIndex: index - 1 },
      { label: t('common.moveDown'), icon: ArrowDown, toIndex: index + 1 },
    ]
      .filter(({ toIndex }) => toIndex !== index && toIndex >= 0 && toIndex < items.length)
      .map(({ toIndex, ...command }) => ({ ...command, onPress: () => onMove(index, toIndex) }));

  const renderItem = ({ item, drag, isActive }: RenderItemParams<Item>): ReactElement => {
    const restingColor = isHeading?.(item) ? colors.background : colors.surface;
    return (
      <Row
        role="group"
        aria-label={getLabel(item)}
        gap="none"
        style={[styles.row, { backgroundColor: isActive ? colors.surfaceVariant : restingColor }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPressIn={drag} style={styles.handle}>
          <Icon source={GripVertical} tone="muted" />
        </Pressable>
        <Row gap="md" fill>
          {renderContent(item)}
        </Row>
        <MenuButton
          label={t('common.actionsFor', { name: getLabel(item) })}
          title={getLabel(item)}
          items={[...(getMenuItems?.(item) ?? []), ...listMoveCommands(items.indexOf(item))]}
        />
      </Row>
    );
  };

  return (
    <DraggableFlatList
      data={items}
      keyExtractor={getKey}
      renderItem={renderItem}
      onDragEnd={({ from, to }) => onMove(from, to)}
      activationDistance={5}
      dragHitSlop={DRAG_AREA}
      animationConfig={DROP_SPRING}
      initialNumToRender={30}
      ListHeaderComponent={header}
      containerStyle={styles.list}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: spacing.lg },
  row: { minHeight: 56, marginBottom: spacing.xs, borderRadius: radius.control },
  handle: {
    width: TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    // Without this, a browser scrolls instead of starting the drag.
    touchAction: 'none',
  },
});
