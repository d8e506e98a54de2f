/** Every way a request can be refused: its HTTP status and what the user is told by default. */
const CATALOGUE = {
  bad_request: [400, 'The request could not be read.'],
  not_signed_in: [401, 'Sign in to continue.'],
  wrong_code: [401, 'That code is wrong or has expired. Check it, or ask for a new one.'],
  long_code_needed: [
    401,
    'Too many wrong codes were tried for this address. Enter the long code from the same e-mail.',
  ],
  session_ended: [401, 'Your sign-in has ended. Sign in again.'],
  account_disabled: [401, 'Account not activated'],
  account_not_activated: [403, 'Account not activated'],
  not_allowed: [403, 'You are not allowed to do that.'],
  not_found: [404, 'That was not found.'],
  version_changed: [409, 'This meter has changed since you loaded it.'],
  edits_clash: [409, 'A colleague has changed the same details.'],
  wrong_offset: [409, 'The upload is at another byte. Go on from there.'],
  wrong_protocol: [412, 'That version of the protocol is not supported.'],
  too_large: [413, 'That is too large to send.'],
  wrong_media_type: [415, 'That type of content is not accepted here.'],
  invalid_input: [422, 'Something in the form is not right.'],
  duplicate_serials: [422, 'Some serials are duplicates.'],
  customer_required: [422, 'Save the customer’s name, account number, address and pin before assigning.'],
  mailbox_refused: [422, 'The mail server refused this e-mail address. Check its spelling.'],
  wrong_hash: [422, 'That is not the photo that the record announced. Send it again from the start.'],
  not_a_picture: [422, 'That is not a whole JPEG, PNG or WebP picture.'],
  too_fast: [429, 'Too many requests. Wait a moment and try again.'],
  server_fault: [500, 'Something went wrong on the server.'],
  unavailable: [503, 'The server cannot do that just now. Try again shortly.'],
};

export const REASSIGNED_MESSAGE = 'This meter was reassigned; your record was not saved.';

export class Refusal extends Error {
  /** `details` go into the reply beside `code` and `message`; `details.fields` maps a form field to its error. */
  constructor(code, message, details = {}) {
    const [status, standardMessage] = CATALOGUE[code];
    super(message ?? standardMessage);
    Object.assign(this, { name: 'Refusal', code, status, details });
  }

  static ofField(field, message) {
    return new Refusal('invalid_input', message, { fields: { [field]: message } });
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}
