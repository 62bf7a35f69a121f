import {useState} from 'react';

/**
 * The text to show in a controlled input. A sheet's portal delivers `value` late, and showing a
 * late value would move the cursor and drop the characters typed since.
 */
export function useTypedText(
  value: string,
  onChangeText: (text: string) => void,
): [string, (text: string) => void] {
  const [pendingTexts, setPendingTexts] = useState<string[]>([]);
  const [previousValue, setPreviousValue] = useState(value);

  if (value !== previousValue) {
    const index = pendingTexts.indexOf(value);
    setPreviousValue(value);
    setPendingTexts(index === -1 ? [] : pendingTexts.slice(index + 1));
  }

  function changeText(text: string): void {
    setPendingTexts(texts => [...texts, text]);
    onChangeText(text);
  }

  return [pendingTexts.at(-1) ?? value, changeText];
}
