import Ionicons from '@expo/vector-icons/Ionicons';
import { type ReactNode } from 'react';

import { type ColorName } from '../theme/colors';
import { useAppTheme } from '../theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useAppTheme().colors[color]} />;
}
