import { type ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface OptionRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'disabled'> {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ isSelected, ...rowProps }: OptionRowProps): ReactNode {
  const indicator = isSelected ? (
    <Icon name="checkmark-circle" size={26} color="link" />
  ) : (
    <Icon name="ellipse-outline" size={26} color="textMuted" />
  );
  return <ListRow aria-checked={isSelected} trailing={indicator} {...rowProps} />;
}
