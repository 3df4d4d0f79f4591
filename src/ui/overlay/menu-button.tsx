import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { IconButton } from '../button';
import type { IconSource } from '../icon';
import { ListRow } from '../list-row';
import { Sheet } from './sheet';

export interface MenuItem {
  label: string;
  description?: string;
  icon: IconSource;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  /** False entries are skipped, for items that depend on a condition. */
  items: (MenuItem | false)[];
  onDismiss: () => void;
}

export function MenuSheet({ title, items, onDismiss }: MenuSheetProps): ReactElement {
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <ScrollView>
        {items
          .filter((item) => item !== false)
          .map((item) => (
            <ListRow
              key={item.label}
              title={item.label}
              description={item.description}
              icon={item.icon}
              tone={item.isDestructive ? 'error' : undefined}
              trailing={null}
              onPress={() => {
                onDismiss();
                item.onPress();
              }}
            />
          ))}
      </ScrollView>
    </Sheet>
  );
}

interface MenuButtonProps extends Omit<MenuSheetProps, 'onDismiss'> {
  label: string;
}

export function MenuButton({ label, ...menu }: MenuButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label={label} icon={EllipsisVertical} onPress={() => setIsOpen(true)} />
      {isOpen && <MenuSheet {...menu} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
