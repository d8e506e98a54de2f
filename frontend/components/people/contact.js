import { openLink } from '../openLink';

export const callPerson = ({ phone }) => openLink(`tel:${phone.replace(/[^\d+]/g, '')}`, phone, '_self');

export const mailPerson = ({ email }) =>
  openLink(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`, email, '_self');
