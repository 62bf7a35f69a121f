import {
  createContext,
  type Dispatch,
  type SetStateAction,
  useContext,
  useEffect,
} from 'react';

export const SetOpenSheetCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

/** Counts the calling sheet while `isOpen`, so that the toast can avoid it. */
export function useOpenSheetCount(isOpen: boolean): void {
  const setCount = useContext(SetOpenSheetCountContext);
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    setCount?.(count => count + 1);
    return () => setCount?.(count => count - 1);
  }, [isOpen, setCount]);
}
