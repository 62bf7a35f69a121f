import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {
  selectSettings,
  type Settings,
  settingsChanged,
} from '../../state/settings/slice';

export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => selectSettings(state)[name]);
  return [value, newValue => dispatch(settingsChanged({[name]: newValue}))];
}
