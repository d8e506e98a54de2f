// The recogniser is native code, so in a browser the serial is typed.
export const canReadText = () => false;
