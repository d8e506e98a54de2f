import { View } from 'react-native';
import AppText from '../AppText';
import Icon from '../Icon';
import IconChip from '../IconChip';
import { Column, Row } from '../Layout';
import Tappable from '../Tappable';

/** A row inside a card that opens something. `children` stand under the text. */
export default function LinkRow({ icon, tone, title, text, onPress, children }) {
  const Surface = onPress ? Tappable : View;
  return (
    <Surface onPress={onPress}>
      <Row gap="ms">
        {icon && <IconChip name={icon} tone={tone} />}
        <Column gap="xs" grow>
          <AppText kind="strong">{title}</AppText>
          {!!text && (
            <AppText kind="small" tone="quiet">
              {text}
            </AppText>
          )}
          {children}
        </Column>
        {onPress && <Icon name="chevron-forward" />}
      </Row>
    </Surface>
  );
}
