const once = (milliseconds, keyframes) => ({
  keyframes,
  timing: { animationDuration: `${milliseconds}ms`, animationTimingFunction: 'ease-out' },
});

const breathe = once(1800, { '50%': { opacity: 0.3 } });

export const MOTIONS = {
  // An endless animation would keep the screen redrawing, and the battery draining, all day.
  breathe: { ...breathe, timing: { ...breathe.timing, animationIterationCount: 3 } },
  pulse: once(500, { '30%': { transform: 'scale(1.15)' } }),
  slideDown: once(220, { '0%': { opacity: 0, transform: 'translateY(-40px)' } }),
  slideUp: once(180, { '0%': { transform: 'translateY(60px)' } }),
  fadeAway: once(1800, { '0%': { opacity: 1 }, '100%': { opacity: 0 } }),
};

/** With reduced motion, only a fade plays. */
export const mayPlay = (name, reducedMotion) => !reducedMotion || name === 'fadeAway';
