import { isOtherAccount } from '@rules';

/** What to point out about a typed account number, if anything. */
export const accountDoubt = (typed, customer) =>
  typed.trim() !== '' && isOtherAccount(typed, customer) && `The account number on file is ${customer.accountNo}.`;
