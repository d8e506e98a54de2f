import { useState } from 'react';
import { isFarFrom, metresBetween, withoutSeparators } from '@rules';
import { accountDoubt } from '@/components/jobs/accountDoubt';
import { distanceInWords } from '@/components/meters/distance';

const placeDoubt = (fix, customer) =>
  fix && isFarFrom(fix, customer) && `You are ${distanceInWords(metresBetween(fix, customer))} from the address.`;

/**
 * What the reviewer would find flagged, as `texts`. It stops nothing that the installer has been shown.
 * `ensureShown(record)` throws once for a doubt that only came up after the tap, such as a late fix.
 */
export function useDoubts(customer, accountNo, fix) {
  const [submitted, setSubmitted] = useState(false);
  const mayBeUnfinished = !submitted && withoutSeparators(customer.accountNo).startsWith(withoutSeparators(accountNo));
  const account = !mayBeUnfinished && accountDoubt(accountNo, customer);
  const place = placeDoubt(fix, customer);
  const texts = [account, place].filter(Boolean);
  return {
    texts: texts.length ? [...texts, 'You can still submit.'] : [],
    ensureShown(record) {
      setSubmitted(true);
      if ((!account && accountDoubt(record.accountNo, customer)) || (!place && placeDoubt(record, customer)))
        throw new Error('Not submitted yet. Check the warning first.');
    },
  };
}
