import { View } from 'react-native';
import { Column } from '../Layout';
import styles from './styles';

/** Each child is a column: side by side when `beside`, otherwise one under the other. */
export default function Panes({ beside, children }) {
  return (
    <View style={beside ? styles.beside : styles.stacked}>
      {children.map((pane, index) => (
        <Column key={index} gap="ms" grow={beside}>
          {pane}
        </Column>
      ))}
    </View>
  );
}
