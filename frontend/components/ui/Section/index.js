import AppText from '../AppText';
import { Column, Row } from '../Layout';
import styles from './styles';

export default function Section({ title, action, children }) {
  return (
    <Column gap="sm" role="region" aria-label={title}>
      <Row spread wrap style={[styles.heading, action && styles.withAction]}>
        <AppText kind="label" role="heading" aria-level={2}>
          {title}
        </AppText>
        {action}
      </Row>
      {children}
    </Column>
  );
}
