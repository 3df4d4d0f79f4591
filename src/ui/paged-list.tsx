import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../i18n/formatter-context';
import { Button } from './button';

const PAGE_SIZE = 50;

interface PagedListProps<Item> {
  items: readonly Item[];
  initialCount: number;
  renderItem: (item: Item) => ReactElement;
}

/** Renders the start of a list that can have tens of thousands of items, and more on request. */
export function PagedList<Item>({
  items,
  initialCount,
  renderItem,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const hiddenCount = items.length - visibleCount;
  return (
    <>
      {items.slice(0, visibleCount).map((item, index) => (
        <Fragment key={index}>{renderItem(item)}</Fragment>
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={t('common.showMore', { number: formatNumber(hiddenCount) })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
