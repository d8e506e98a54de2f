import { callPerson, mailPerson } from '@/components/people/contact';
import { Button, Column, LinkRow, Row } from '@/components/ui';

export function Item({ children, ...row }) {
  return (
    <Column gap="sm">
      <LinkRow {...row} />
      <Row wrap>{children}</Row>
    </Column>
  );
}

export const Remedy = (props) => <Button small harmless kind="plain" {...props} />;

export const Contact = ({ installer }) =>
  installer.phone ? (
    <Remedy label="Call" onPress={() => callPerson(installer)} />
  ) : (
    <Remedy label="E-mail" aria-label={`E-mail ${installer.displayName}`} onPress={() => mailPerson(installer)} />
  );
