import type {ReactElement} from 'react';

import {
  hasQuickNote,
  listQuickNotes,
  toggleQuickNote,
} from '../../../../domain/pins/quickNotes';
import {MAX_NOTE_LENGTH} from '../../../../domain/pins/schemas';
import {Chip} from '../../../components/Chip';
import {TextField} from '../../../components/TextField';
import {useTheme} from '../../../theme/useTheme';
import {SheetChipRow} from './SheetChipRow';

interface NoteFieldProps {
  note: string;
  onChange(note: string): void;
}

export function NoteField({note, onChange}: NoteFieldProps): ReactElement {
  const {colors} = useTheme();
  return (
    <>
      <TextField
        label="Note"
        placeholder="Add a note (optional)"
        value={note}
        onChangeText={onChange}
        maxLength={MAX_NOTE_LENGTH}
        returnKeyType="done"
        color={colors.meetPin}
      />
      <SheetChipRow overflow="scroll">
        {listQuickNotes(note).map(quickNote => (
          <Chip
            key={quickNote}
            role="checkbox"
            label={quickNote}
            color={colors.meetPin}
            isSelected={hasQuickNote(note, quickNote)}
            onPress={() => onChange(toggleQuickNote(note, quickNote))}
          />
        ))}
      </SheetChipRow>
    </>
  );
}
