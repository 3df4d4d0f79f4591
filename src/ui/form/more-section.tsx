import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../card';
import { Icon } from '../icon';
import { ListRow } from '../list-row';

interface MoreSectionProps {
  /** Defaults to "More". */
  title?: string;
  /** Names what is inside. */
  description?: string;
  /** Opens the section, so that an error inside it is visible. */
  hasError?: boolean;
  children: ReactNode;
}

export function MoreSection({
  title,
  description,
  hasError,
  children,
}: MoreSectionProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (hasError && !isOpen) setIsOpen(true);
  return (
    <>
      <Card isList>
        <ListRow
          aria-expanded={isOpen}
          title={title ?? t('common.more')}
          description={description}
          trailing={<Icon source={isOpen ? ChevronUp : ChevronDown} tone="muted" />}
          onPress={() => setIsOpen(!isOpen)}
        />
      </Card>
      {isOpen && children}
    </>
  );
}
