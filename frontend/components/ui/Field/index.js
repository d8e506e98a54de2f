import { createContext, useContext, useState } from 'react';
import { TextInput, View } from 'react-native';
import { palette } from '@/styles/tokens';
import AppText from '../AppText';
import { IconButton } from '../Button';
import Icon from '../Icon';
import { Column, Row } from '../Layout';
import styles from './styles';

export const FieldsLocked = createContext(false);

/** The label, box and inline error that every kind of input shares. */
export function FieldFrame({ label, icon, error, hint, focused, trailing, children }) {
  return (
    <Column gap="xs">
      {!!label && (
        <AppText kind="small" tone="quiet">
          {label}
        </AppText>
      )}
      <Row style={[styles.box, focused && styles.focused, !!error && styles.wrong]}>
        {icon && <Icon name={icon} tone={focused ? 'good' : undefined} />}
        <View style={styles.control}>{children}</View>
        {trailing}
      </Row>
      {!!error && (
        <AppText kind="small" tone="danger" role="alert">
          {error}
        </AppText>
      )}
      {!error && !!hint && (
        <AppText kind="small" tone="quiet">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

export function Field({ label, icon, error, hint, trailing, onChange, onBlur, tall, ...input }) {
  const locked = useContext(FieldsLocked);
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...{ label, icon, error, hint, trailing, focused }}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        autoCorrect={false}
        readOnly={locked}
        placeholderTextColor={palette.quietInk}
        {...input}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[styles.input, input.multiline && styles.multiline, tall && styles.tall]}
      />
    </FieldFrame>
  );
}

export function SearchField({ label, value, onChange }) {
  const clear = !!value && <IconButton label="Clear search" icon="close" onPress={() => onChange('')} />;
  return (
    <Field
      icon="search"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      maxLength={100}
      trailing={clear}
      value={value}
      onChange={onChange}
    />
  );
}
