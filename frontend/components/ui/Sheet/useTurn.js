// Only iOS needs its sheets to take turns.
export const useTurn = () => true;
