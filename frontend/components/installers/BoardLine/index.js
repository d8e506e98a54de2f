import { View } from 'react-native';
import { useClock } from '@/components/hooks/useClock';
import { AppText, Bar, Column, Figure, Icon, Row, Tappable } from '@/components/ui';
import { tones } from '@/styles/tokens';
import { flagsOf } from '../AttentionPills';
import { figuresInWords, holdingsOf, todayOf } from '../figures';
import StateLine from '../StateLine';
import styles, { HELD_COLUMNS } from './styles';

const Name = ({ children }) => (
  <AppText kind="smallStrong" numberOfLines={1}>
    {children}
  </AppText>
);

const Count = ({ figure: { label, count, tone }, style }) => (
  <View role="img" aria-label={figuresInWords([{ label, count }])} style={style}>
    <Figure kind={count ? 'smallStrong' : 'small'} value={count} tone={count ? tone : 'quiet'} />
  </View>
);

function Flags({ flags: [first, ...others] }) {
  if (!first) return null;
  return (
    <Row gap="xs" style={[styles.flag, { backgroundColor: tones[first.tone].wash }]}>
      <Icon name={first.icon} tone={first.tone} size={14} />
      <AppText kind="tag" tone={first.tone} numberOfLines={1}>
        {first.label}
      </AppText>
      {others.length > 0 && (
        <AppText kind="tag" style={styles.whole}>
          +{others.length}
        </AppText>
      )}
    </Row>
  );
}

function AllColumns({ installer, flags, bar }) {
  const clock = useClock();
  const { online, lastContactAt } = installer.presence;
  return (
    <>
      <View style={styles.name}>
        <Name>{installer.displayName}</Name>
      </View>
      <View style={styles.state}>
        <StateLine state={installer.state} numberOfLines={1} />
      </View>
      <Row style={styles.attention}>
        <Flags flags={flags} />
      </Row>
      <AppText kind="tag" tone="quiet" numberOfLines={1} style={styles.contact}>
        {online ? 'Online now' : lastContactAt ? clock.ago(lastContactAt) : 'None yet'}
      </AppText>
      <View style={styles.bar}>{bar}</View>
      {todayOf(installer).map((figure) => (
        <Count key={figure.label} figure={figure} style={styles.count} />
      ))}
      <View style={styles.rule} />
      {holdingsOf(installer).map((figure, index) => (
        <Count key={figure.label} figure={figure} style={HELD_COLUMNS[index]} />
      ))}
    </>
  );
}

function Essentials({ installer, flags: [flag], bar }) {
  return (
    <>
      <View style={styles.state}>
        <Row gap="xs">
          <Name>{installer.displayName}</Name>
          {flag && (
            <View role="img" aria-label={flag.label}>
              <Icon name={flag.icon} tone={flag.tone} size={14} />
            </View>
          )}
        </Row>
        <StateLine state={installer.state} kind="tag" numberOfLines={1} />
      </View>
      {bar && (
        <Column gap="xs" style={styles.today}>
          <AppText kind="tag" tone="quiet" numberOfLines={1}>
            {figuresInWords(todayOf(installer).filter(({ count }) => count))}
          </AppText>
          {bar}
        </Column>
      )}
    </>
  );
}

/** One installer at a desk. Beside a profile the line is `narrow`, and keeps its height, so that no row moves. */
export default function BoardLine({ installer, narrow, selected, onPress }) {
  const clock = useClock();
  const { displayName, presence, workload } = installer;
  const flags = flagsOf(installer.reasons, clock);
  const today = todayOf(installer);
  const Cells = narrow ? Essentials : AllColumns;
  return (
    <View testID={`installer-${displayName}`}>
      <Tappable aria-expanded={selected} onPress={onPress} style={[styles.line, selected && styles.selected]}>
        <View style={[styles.dot, presence.online ? styles.online : styles.offline]} />
        <Cells
          installer={installer}
          flags={flags}
          bar={workload.plannedToday > 0 && <Bar parts={today.slice(0, 2)} total={workload.plannedToday} />}
        />
      </Tappable>
    </View>
  );
}
