import { useState } from 'react';
import { Platform } from 'react-native';
import { useLive } from '@/components/hooks/useLive';
import PinMap from '@/components/map/PinMap';
import { AppText, Button, Card, Column, DateField, Field, Notice, Row, Section } from '@/components/ui';
import { resources } from '@/stores/resources';
import UseMyPosition from '../UseMyPosition';
import { asFields } from '../usePin';

function PinAdvice({ pin }) {
  if (!pin.advice) {
    return (
      !pin.point && (
        <AppText kind="small" tone="quiet">
          Tap the map to place the pin, or give its coordinates, map link or plus code under Latitude.
        </AppText>
      )
    );
  }
  const answers = [
    pin.isUnconfirmed && <Button key="keep" small kind="plain" label="Keep this pin" onPress={pin.keep} />,
    pin.approximate && (
      <Button key="near" small kind="plain" label="Use an approximate pin" onPress={pin.approximate} />
    ),
    pin.lookupFailed && <Button key="again" small kind="plain" label="Look up again" onPress={pin.locate} />,
  ].filter(Boolean);
  return <Notice {...pin.advice}>{answers.length > 0 && answers}</Notice>;
}

function PinPicker({ pin, form }) {
  const { point, centre } = pin;
  const [placedAt, setPlacedAt] = useState(null);
  // With no pin and no match, the company's other jobs are the best guess at the area.
  const nearby = useLive(point || centre ? null : resources.somePins).data?.items;
  const [focus, setFocus] = useState(null);
  const wanted =
    (pin.isUnconfirmed && centre && [centre]) ||
    (point && JSON.stringify(point) !== placedAt && [point]) ||
    (!point && (centre ? [centre] : nearby?.length && nearby));
  if (wanted && JSON.stringify(wanted) !== JSON.stringify(focus)) setFocus(wanted);

  // The map stays where it is when the pin is placed by a tap.
  function place(spot) {
    const fields = asFields(spot);
    setPlacedAt(JSON.stringify({ lat: Number(fields.lat), lng: Number(fields.lng) }));
    pin.setByHand(fields);
  }
  const coordinate = (name) => ({
    ...form.field(name),
    value: pin.textOf(name),
    // Android's number pad drops the letters and signs of a pasted link.
    keyboardType: Platform.select({ ios: 'numbers-and-punctuation' }),
    autoCapitalize: 'none',
    onChange: (text) => pin.setByHand({ [name]: text }),
    // A whole place is split only now, because its end cannot be told while it is being typed.
    onBlur: pin.tidy,
  });

  return (
    <>
      <PinAdvice pin={pin} />
      <PinMap
        label="The customer’s pin"
        pins={
          point ? [{ ...point, id: 'pin', tone: 'good', label: 'Customer', approximate: form.values.approximate }] : []
        }
        focus={focus}
        onPlace={place}
      />
      <UseMyPosition form={form} onPlace={pin.setByHand} />
      <Row top>
        <Column grow>
          <Field label="Latitude" {...coordinate('lat')} />
        </Column>
        <Column grow>
          <Field label="Longitude" {...coordinate('lng')} />
        </Column>
      </Row>
    </>
  );
}

export default function CustomerForm({ form, pin }) {
  return (
    <Section title="Customer">
      <Card>
        <Field label="Customer name" icon="person-outline" autoCapitalize="words" {...form.field('name')} />
        <Field label="Account number" icon="receipt-outline" autoCapitalize="characters" {...form.field('accountNo')} />
        <Field label="Phone" icon="call-outline" inputMode="tel" {...form.field('phone')} />
        <Field
          label="Address"
          icon="home-outline"
          autoCapitalize="words"
          onBlur={pin.locate}
          {...form.field('address')}
        />
        <PinPicker pin={pin} form={form} />
        <Field label="Area" icon="map-outline" autoCapitalize="words" {...form.field('area')} />
        <DateField label="Planned date" {...form.field('plannedDate')} />
        <Field label="Note for the installer" multiline autoCorrect {...form.field('note')} />
      </Card>
    </Section>
  );
}
