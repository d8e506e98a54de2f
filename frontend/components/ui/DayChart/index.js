import { useState } from 'react';
import { View } from 'react-native';
import BarChart from 'react-native-chart-kit/dist/BarChart';
import { gaps, palette, typefaces } from '@/styles/tokens';
import { axisFor } from './axis';
import styles from './styles';

const AXIS_WIDTH = 64;
const LIBRARY_BAR_WIDTH = 32;

/** `days` are `{ day, count }`, oldest first. */
export default function DayChart({ days }) {
  const [width, setWidth] = useState(0);
  const counts = days.map(({ count }) => count);
  const axis = axisFor(Math.max(0, ...counts));
  const labelEvery = Math.ceil(days.length / (width > 500 ? 15 : 7));
  const config = {
    backgroundGradientFromOpacity: 0,
    backgroundGradientToOpacity: 0,
    fillShadowGradientFrom: palette.emerald,
    fillShadowGradientTo: palette.deepEmerald,
    fillShadowGradientFromOpacity: 1,
    fillShadowGradientToOpacity: 0.55,
    color: () => palette.emerald,
    labelColor: () => palette.quietInk,
    decimalPlaces: 0,
    barRadius: 3,
    barPercentage: (0.6 * (width + gaps.lg - AXIS_WIDTH)) / days.length / LIBRARY_BAR_WIDTH,
    propsForLabels: { fontFamily: typefaces.regular },
    propsForBackgroundLines: { stroke: palette.hairline, strokeDasharray: '' },
  };
  // Counted back from today, so that today always has its label.
  const labels = days.map(({ day }, index) =>
    (days.length - 1 - index) % labelEvery ? '' : String(Number(day.slice(-2))),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`Installs per day, ending today: ${counts.join(', ')}`}
      style={styles.frame}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <BarChart
          data={{ labels, datasets: [{ data: counts }] }}
          width={width + gaps.lg}
          height={styles.frame.height}
          fromZero
          fromNumber={axis.top}
          segments={axis.segments}
          showBarTops={false}
          chartConfig={config}
          style={styles.chart}
        />
      )}
    </View>
  );
}
