import { useReducedMotion } from 'react-native-reanimated';

const once = (animationDuration, animationName) => ({
  animationName,
  animationDuration,
  animationTimingFunction: 'ease-out',
});

const MOTIONS = {
  breathe: { ...once(1800, { '50%': { opacity: 0.3 } }), animationIterationCount: 'infinite' },
  pulse: once(500, { '30%': { transform: [{ scale: 1.15 }] } }),
  slideDown: once(220, { from: { opacity: 0, transform: [{ translateY: -40 }] } }),
  slideUp: once(180, { from: { transform: [{ translateY: 60 }] } }),
  fadeAway: once(1800, { from: { opacity: 1 }, to: { opacity: 0 } }),
};

/** The style for an `Animated.View` that plays this motion as it mounts. With reduced motion only a fade plays. */
export function useMotion(name) {
  return useReducedMotion() && name !== 'fadeAway' ? null : MOTIONS[name];
}
