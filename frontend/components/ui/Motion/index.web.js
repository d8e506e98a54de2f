import { StyleSheet, View } from 'react-native';
import { mayPlay, MOTIONS } from './motions';

// A browser plays keyframes itself, and is spared a fifth of the app's code.
const motionStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(MOTIONS).map(([name, { keyframes, timing }]) => [
      name,
      { ...timing, animationKeyframes: keyframes },
    ]),
  ),
);
const reducedMotion = window.matchMedia('(prefers-reduced-motion: reduce)');

export default function Motion({ name, style, ...props }) {
  return <View {...props} style={[style, mayPlay(name, reducedMotion.matches) && motionStyles[name]]} />;
}
