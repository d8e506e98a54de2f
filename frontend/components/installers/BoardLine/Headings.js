import { View } from 'react-native';
import { AppText } from '@/components/ui';
import styles, { HELD_COLUMNS } from './styles';

const Heading = ({ style, children, centred }) => (
  <View style={style}>
    <AppText kind="tag" tone="quiet" centred={centred}>
      {children}
    </AppText>
  </View>
);

/** Each line speaks its own figures in full, so a screen reader skips these. */
export default function Headings({ narrow }) {
  return (
    <View aria-hidden style={[styles.line, styles.headings]}>
      <View style={styles.dot} />
      <Heading style={styles.name}>Installer</Heading>
      {narrow ? (
        <Heading style={styles.today}>Today</Heading>
      ) : (
        <>
          <Heading style={styles.state}>Now</Heading>
          <Heading style={styles.attention}>Attention</Heading>
          <Heading style={styles.contact}>Contact</Heading>
          <Heading style={styles.bar}>Today</Heading>
          {['Done', 'Failed', 'Left'].map((label) => (
            <Heading key={label} style={styles.count}>
              {label}
            </Heading>
          ))}
          <View style={styles.rule} />
          {['Open', 'Installed or verified', 'Still failed'].map((label, index) => (
            <Heading key={label} centred style={HELD_COLUMNS[index]}>
              {label}
            </Heading>
          ))}
        </>
      )}
    </View>
  );
}
