import { Button, Notice } from '@/components/ui';

/** Stands in place of Save once an `obstacle` has overtaken what was typed. */
export default function Unsavable({ obstacle, form }) {
  return (
    <Notice tone="warning" text={`${obstacle}, so your changes can no longer be saved.`}>
      <Button small kind="plain" label="Discard my changes" onPress={() => form.forget()} />
    </Notice>
  );
}
