import { useState } from 'react';
import { Button, ConfirmSheet } from '@/components/ui';

export default function Discard({ label = 'Discard', title, message, onConfirm }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button small kind="plain" label={label} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={title}
          message={message}
          action={label}
          kind="danger"
          onConfirm={onConfirm}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
