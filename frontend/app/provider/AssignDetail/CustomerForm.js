import { useState } from 'react';
import { Platform } from 'react-native';
import { useLive } from '@/components/hooks/useLive';
import PinMap from '@/components/map/PinMap';
import { AppText, Card, Column, DateField, Field, Notice, Row, Section } from '@/components/ui';
import { resources } from '@/stores/resources';
import { asFields } from './usePin';

// "6.6018, 3.3515", as maps copy it.
const PAIR = /^\s*(-?\d+\.\d+)\s*[,;\s]\s*(-?\d+\.\d+)\s*$/;

export const customerFields = ({ customer, note, plannedDate }) => ({
  name: customer?.name ?? '',
  accountNo: customer?.accountNo ?? '',
  address: customer?.address ?? '',
  lat: String(customer?.lat ?? ''),
  lng: String(customer?.lng ?? ''),
  plannedDate,
  note: note ?? '',
});

function PinPicker({ pin, form }) {
  const { point, centre } = pin;
  const [placedAt, setPlacedAt] = useState(null);
  // With no pin and no match, the company's other jobs are the best guess at the area.
  const nearby = useLive(point || centre ? null : resources.somePins).data?.items;
  const [focus, setFocus] = useState(null);
  const wanted =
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
    keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' }),
    onChange(text) {
      const [, lat, lng] = PAIR.exec(text) ?? [];
      pin.setByHand(lat ? { lat, lng } : { [name]: text });
    },
  });

  return (
    <>
      {pin.advice ? (
        <Notice {...pin.advice} />
      ) : (
        !point && (
          <AppText kind="small" tone="quiet">
            Tap the map to place the pin, or type its coordinates.
          </AppText>
        )
      )}
      <PinMap
        label="The customer’s pin"
        pins={point ? [{ ...point, id: 'pin', tone: 'good', label: 'Customer' }] : []}
        focus={focus}
        onPlace={place}
      />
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
        <Field
          label="Address"
          icon="home-outline"
          autoCapitalize="words"
          onBlur={pin.locate}
          {...form.field('address')}
        />
        <PinPicker pin={pin} form={form} />
        <DateField label="Planned date" {...form.field('plannedDate')} />
        <Field label="Note for the installer" multiline autoCorrect {...form.field('note')} />
      </Card>
    </Section>
  );
}
