import { callPerson } from '@/components/people/contact';
import { AppText, Button, Card, Column, Fact, Notice, Pill, Row, Section } from '@/components/ui';

export default function CustomerCard({ meter: { customer, note }, children }) {
  if (!customer) return null;
  return (
    <Section title="Customer">
      <Card>
        <Row gap="ms" top>
          <Column gap="xs" grow>
            <AppText kind="heading" selectable>
              {customer.name}
            </AppText>
            <AppText selectable>{customer.address}</AppText>
          </Column>
          {!!customer.phone && (
            <Button
              small
              harmless
              kind="plain"
              icon="call-outline"
              label="Call"
              aria-label={`Call ${customer.name}`}
              onPress={() => callPerson(customer)}
            />
          )}
        </Row>
        {customer.approximate && (
          <Row>
            <Pill tone="warning" icon="location-outline" label="Approximate pin" />
          </Row>
        )}
        <Fact label="Area">{customer.area}</Fact>
        <Fact label="Account number">{customer.accountNo}</Fact>
        <Fact label="Phone">{customer.phone}</Fact>
        {!!note && <Notice icon="chatbox-ellipses-outline" title="Note for the installer" text={note} />}
        {children}
      </Card>
    </Section>
  );
}
