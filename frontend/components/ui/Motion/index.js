import Animated, { useReducedMotion } from 'react-native-reanimated';
import { mayPlay, MOTIONS } from './motions';

/** A view that plays one of `MOTIONS` as it mounts. */
export default function Motion({ name, style, ...props }) {
  const { keyframes, timing } = MOTIONS[name];
  const motion = mayPlay(name, useReducedMotion()) && { ...timing, animationName: keyframes };
  return <Animated.View {...props} style={[style, motion]} />;
}
