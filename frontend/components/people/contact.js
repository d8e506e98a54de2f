import { Linking } from 'react-native';

export const callPerson = ({ phone }) => Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`, '_self');

export const mailPerson = ({ email }) =>
  Linking.openURL(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`, '_self');
