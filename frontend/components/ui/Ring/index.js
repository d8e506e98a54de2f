import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { palette } from '@/styles/tokens';
import styles from './styles';

const STROKE = 9;

/** Progress from 0 to 1, around `children`. */
export default function Ring({ progress, label, size = 96, children }) {
  const { fontScale } = useWindowDimensions();
  const side = size * Math.max(1, Math.min(fontScale, 1.6));
  const circle = { cx: side / 2, cy: side / 2, r: (side - STROKE) / 2, strokeWidth: STROKE, fill: 'none' };
  const length = 2 * Math.PI * circle.r;
  return (
    <View accessible role="img" aria-label={label} style={[styles.ring, { width: side, height: side }]}>
      <View style={styles.drawing}>
        <Svg width={side} height={side}>
          <Circle {...circle} stroke={palette.track} />
          {progress > 0 && (
            <Circle
              {...circle}
              stroke={palette.emerald}
              strokeLinecap="round"
              strokeDasharray={[length * progress, length]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
