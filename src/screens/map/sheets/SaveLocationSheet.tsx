import {type ReactElement, useState} from 'react';

import type {LatLng} from '../../../../domain/geo/coordinates';
import {
  CAR_NAME,
  findSavedLocation,
  MAX_SAVED_LOCATION_NAME_LENGTH,
  savedLocationNameSchema,
  TENT_NAME,
} from '../../../../domain/map/savedLocations';
import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {getSavedLocationIcon} from '../../../components/map/mapIcons';
import {SheetHeader} from '../../../components/sheet/SheetHeader';
import {TextField} from '../../../components/TextField';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {saveLocation} from '../../../state/map/savedLocationThunks';
import {selectSavedLocations} from '../../../state/map/selectors';
import {MapSheet} from '../components/MapSheet';
import {usePointDescription} from '../usePointDescription';

const SUGGESTED_NAMES = [TENT_NAME, CAR_NAME];

interface SaveLocationSheetProps {
  point: LatLng;
}

export function SaveLocationSheet({
  point,
}: SaveLocationSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const locations = useAppSelector(selectSavedLocations);
  const description = usePointDescription(point);
  const [text, setText] = useState(
    SUGGESTED_NAMES.find(name => !findSavedLocation(locations, name)) ?? '',
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const validName = savedLocationNameSchema.safeParse(text).data;
  const isNameTaken = findSavedLocation(locations, text.trim()) !== null;

  function submitName(): void {
    setIsSubmitted(true);
    if (validName) {
      dispatch(saveLocation(validName, point));
    }
  }

  return (
    <MapSheet
      label="Save place"
      footer={
        <Button
          icon="bookmark"
          label={isNameTaken ? 'Move it here' : 'Save'}
          onPress={submitName}
        />
      }>
      <SheetHeader
        overline="Only on this phone"
        title="Save place"
        subtitle={description}
      />
      <TextField
        label="Name"
        placeholder="Name"
        maxLength={MAX_SAVED_LOCATION_NAME_LENGTH}
        returnKeyType="done"
        value={text}
        error={isSubmitted && !validName ? 'Enter a name for this place' : null}
        onChangeText={setText}
        onSubmitEditing={submitName}
      />
      <ChipRow overflow="wrap">
        {SUGGESTED_NAMES.map(name => (
          <Chip
            key={name}
            role="radio"
            icon={getSavedLocationIcon(name)}
            label={name}
            isSelected={text === name}
            onPress={() => setText(name)}
          />
        ))}
      </ChipRow>
    </MapSheet>
  );
}
