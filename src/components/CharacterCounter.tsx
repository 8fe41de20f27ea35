import { type ReactNode } from 'react';

import { AppText } from './AppText';
import { countCharacters } from '../utils/text';

export function CharacterCounter({ text, maxLength }: { text: string; maxLength: number }): ReactNode {
  return (
    <AppText variant="chip" weight="regular" color="textSecondary">
      {countCharacters(text)}/{maxLength}
    </AppText>
  );
}
