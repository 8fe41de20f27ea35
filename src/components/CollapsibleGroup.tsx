import { Children, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Group } from './Group';

const COLLAPSED_ROW_COUNT = 4;

/** A Group that shows its first rows and a "Show all" button. */
export function CollapsibleGroup({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = Children.toArray(children);
  // The button takes the height of a row, so hiding a single row would save nothing.
  const isCollapsed = !isExpanded && rows.length > COLLAPSED_ROW_COUNT + 1;
  return (
    <Group>
      {isCollapsed ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows}
      {isCollapsed && (
        <Button
          variant="text"
          label={t('showAll', { count: rows.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Group>
  );
}
