import { Activity } from 'react';

/** In a browser a covered screen has no size. FlashList would measure its rows as empty, so it is paused. */
export default function WhileInFront({ inFront, children }) {
  return <Activity mode={inFront ? 'visible' : 'hidden'}>{children}</Activity>;
}
