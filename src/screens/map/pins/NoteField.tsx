import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  hasQuickNote,
  listQuickNotes,
  toggleQuickNote,
} from '../../../../domain/pins/quickNotes';
import {MAX_NOTE_LENGTH} from '../../../../domain/pins/schemas';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {TextField} from '../../../components/TextField';
import {spacing} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';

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
      <View style={styles.quickNotes}>
        <ChipRow overflow="scroll">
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
        </ChipRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  quickNotes: {marginHorizontal: -spacing.screen},
});
