import { Activity, useEffect, useState } from 'react';

function EffectsRunning({ onChange }) {
  useEffect(() => {
    onChange(true);
    return () => onChange(false);
  }, [onChange]);
  return null;
}

/** In a browser a covered screen has no size. FlashList would measure its rows as empty, so it is paused. */
export default function WhileInFront({ inFront, children }) {
  // Until its effects run again, FlashList keeps its old indexes, and would throw on fewer rows.
  const [running, setRunning] = useState(false);
  const [shown, setShown] = useState(children);
  if (inFront && running && shown !== children) setShown(children);
  return (
    <Activity mode={inFront ? 'visible' : 'hidden'}>
      {shown}
      <EffectsRunning onChange={setRunning} />
    </Activity>
  );
}
