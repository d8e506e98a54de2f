import { FieldFrame } from '../Field';
import styles from './styles';

export default function DateField({ label, value, onChange, error }) {
  return (
    <FieldFrame label={label} icon="calendar-outline" error={error}>
      <input
        type="date"
        aria-label={label}
        value={value ?? ''}
        onChange={({ target }) => onChange(target.value || null)}
        style={styles.input}
      />
    </FieldFrame>
  );
}
