import { StyleSheet } from 'react-native';
import { corners, gaps, palette, tones } from '@/styles/tokens';

const share = (flex) => ({ flex, minWidth: 0 });

const styles = StyleSheet.create({
  // Lower than a thumb needs: these are for a pointer, and 15 must fit on a laptop.
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.sm,
    minHeight: 37,
    paddingHorizontal: gaps.ms,
    backgroundColor: palette.raised,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  headings: {
    marginHorizontal: gaps.md,
    backgroundColor: palette.card,
    borderTopLeftRadius: corners.md,
    borderTopRightRadius: corners.md,
  },
  selected: { backgroundColor: tones.good.wash },
  dot: { width: 8, height: 8, borderRadius: corners.round },
  online: { backgroundColor: palette.emerald },
  offline: { borderWidth: 1, borderColor: palette.outline },
  name: share(3.4),
  state: share(5),
  attention: share(4.3),
  flag: { flexShrink: 1, paddingHorizontal: gaps.sm, paddingVertical: gaps.xs, borderRadius: corners.md },
  whole: { flexShrink: 0 },
  contact: { width: 76 },
  bar: share(1.2),
  today: { width: 136 },
  count: { width: 42, alignItems: 'center' },
  wideCount: { width: 66, alignItems: 'center' },
  rule: { width: 1, alignSelf: 'stretch', backgroundColor: palette.hairline },
});

export const HELD_COLUMNS = [styles.count, styles.wideCount, styles.count];

export default styles;
