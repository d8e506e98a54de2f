import { tones } from '@/styles/tokens';
import AppText from '../AppText';
import Icon from '../Icon';
import { Column, Row } from '../Layout';
import styles from './styles';

const ICONS = { good: 'checkmark-circle', warning: 'warning', danger: 'alert-circle' };

/** A message in the flow of the screen. `children` are the buttons that answer it. */
export function Notice({ tone = 'info', icon = ICONS[tone] ?? 'information-circle', title, text, children }) {
  return (
    <Column
      gap="sm"
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: tones[tone].wash, borderColor: tones[tone].edge }]}
    >
      <Row top>
        <Icon name={icon} tone={tone} size={18} />
        <Column gap="xs" grow>
          {!!title && (
            <AppText kind="smallStrong" tone={tone}>
              {title}
            </AppText>
          )}
          {!!text && <AppText kind="small">{text}</AppText>}
        </Column>
      </Row>
      {!!children && <Row wrap>{children}</Row>}
    </Column>
  );
}

export function Problem({ error }) {
  return error ? <Notice tone="danger" text={error.message} /> : null;
}
