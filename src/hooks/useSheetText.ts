import { useState } from 'react';

interface SheetText {
  value: string;
  onChangeText: (text: string) => void;
}

/**
 * Holds the text of an input inside a Sheet, and reports each change to `onChange`. State from outside the
 * Sheet arrives through a portal one render late, which would reset the input's cursor.
 */
export function useSheetText(initialText: string, onChange: (text: string) => void): SheetText {
  const [value, setValue] = useState(initialText);

  function changeText(text: string): void {
    setValue(text);
    onChange(text);
  }

  return { value, onChangeText: changeText };
}
