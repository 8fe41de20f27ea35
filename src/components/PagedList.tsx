import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

const FIRST_PAGE_SIZE = 6;
const PAGE_SIZE = 20;

interface PagedListProps<Item> {
  items: Item[];
  /** Returns an element with a key. */
  renderItem: (item: Item) => ReactNode;
}

/** Renders `items` a page at a time, because a Sheet's scroll view is not virtualized. */
export function PagedList<Item>({ items, renderItem }: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [itemCount, setItemCount] = useState(FIRST_PAGE_SIZE);
  return (
    <>
      {items.slice(0, itemCount).map(renderItem)}
      {items.length > itemCount && (
        <Button variant="text" label={t('showMore')} onPress={() => setItemCount(itemCount + PAGE_SIZE)} />
      )}
    </>
  );
}
