import AppText from '../AppText';
import { Row } from '../Layout';
import styles from './styles';

/** A label and its value. Shows nothing without a value. */
export default function Fact({ label, children }) {
  if (!children && children !== 0) return null;
  return (
    <Row spread wrap top style={styles.fact}>
      <AppText kind="small" tone="quiet">
        {label}
      </AppText>
      <AppText kind="smallStrong" selectable>
        {children}
      </AppText>
    </Row>
  );
}
