import {useState} from 'react';

import {
  displayNameSchema,
  MAX_DISPLAY_NAME_LENGTH,
} from '../../domain/account/schemas';
import {selectDisplayName} from '../state/account/selectors';
import {displayNameChanged} from '../state/account/slice';
import {useAppDispatch, useAppSelector} from './store';

export interface DisplayNameForm {
  text: string;
  error: string | null;
  changeText(text: string): void;
  submitName(): void;
}

export function useDisplayNameForm(onSaved?: () => void): DisplayNameForm {
  const dispatch = useAppDispatch();
  const savedName = useAppSelector(selectDisplayName);
  const [text, setText] = useState(savedName ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = displayNameSchema.safeParse(text);

  return {
    text,
    error:
      isSubmitted && !result.success
        ? `Enter a name of 1 to ${MAX_DISPLAY_NAME_LENGTH} characters`
        : null,
    changeText: setText,
    submitName: () => {
      setIsSubmitted(true);
      if (result.success) {
        dispatch(displayNameChanged(result.data));
        onSaved?.();
      }
    },
  };
}
