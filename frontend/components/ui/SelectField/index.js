import { useContext } from 'react';
import Picker from 'react-native-picker-select';
import { FieldFrame, FieldsLocked } from '../Field';
import styles from './styles';

/** `options` are `{ value, label }`. Values are strings, because that is what a browser gives back. */
export default function SelectField({ label, name = label, placeholder, options, value, onChange, ...frame }) {
  const locked = useContext(FieldsLocked);
  return (
    <FieldFrame label={label} {...frame}>
      <Picker
        disabled={locked}
        items={options.map((option) => ({ ...option, key: option.value }))}
        value={value ?? ''}
        // The library also reports the same value again whenever the options change.
        onValueChange={(chosen) => chosen !== (value ?? '') && onChange(chosen || null)}
        placeholder={{ label: placeholder, value: '' }}
        pickerProps={{ 'aria-label': name }}
        touchableWrapperProps={{ role: 'combobox', 'aria-label': name }}
        useNativeAndroidPickerStyle={false}
        darkTheme
        style={styles}
      />
    </FieldFrame>
  );
}
