import type {ReactElement} from 'react';

import {MAX_DISPLAY_NAME_LENGTH} from '../../domain/account/schemas';
import type {DisplayNameForm} from '../hooks/useDisplayNameForm';
import {SectionLabel} from './SectionLabel';
import {TextField} from './TextField';

const LABEL = 'What should friends call you?';

interface DisplayNameFieldProps {
  form: DisplayNameForm;
}

export function DisplayNameField({form}: DisplayNameFieldProps): ReactElement {
  return (
    <>
      <SectionLabel label={LABEL} />
      <TextField
        label={LABEL}
        placeholder="Your name"
        value={form.text}
        error={form.error}
        onChangeText={form.changeText}
        onSubmitEditing={form.submitName}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </>
  );
}
