import { hasCustomerDetails, inputs, isOtherAccount, listInWords, parseInput, Refusal } from '@rules';
import { useForm } from '@/components/hooks/useForm';
import { useLeaveGuard } from '@/components/hooks/useLeaveGuard';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { useClashes } from './useClashes';
import { asFields, usePin } from './usePin';

const fieldsOf = ({ customer, note, plannedDate }) => ({
  name: customer?.name ?? '',
  accountNo: customer?.accountNo ?? '',
  phone: customer?.phone ?? '',
  address: customer?.address ?? '',
  ...(hasCustomerDetails({ customer }) ? asFields(customer) : { lat: '', lng: '' }),
  approximate: customer?.approximate ?? false,
  // The address that the pin was placed for.
  pinAddress: customer?.address ?? '',
  area: customer?.area ?? '',
  plannedDate,
  note: note ?? '',
});

function accountInUse(others, inUse) {
  const places = others.map(({ isOurs, serial }) => {
    if (!isOurs) return 'at another company';
    return serial ? `on meter ${serial}` : 'waiting for a meter';
  });
  const message = `Not saved yet: this account already has a job ${listInWords([...new Set(places)], 3)}. A second one is flagged to the reviewer.`;
  return new Refusal('invalid_input', message, { inUse, fields: { accountNo: 'Another job has this account.' } });
}

/** The form for the details of a job. `story` is its meter, or the job itself while it has none. `send` saves them. */
export function useDetails(story, jobId, send) {
  const { commands } = useWorkspace();
  const saved = fieldsOf(story);
  const form = useForm(saved);
  const pin = usePin(form, saved);
  const clashes = useClashes(form, saved, story.edits);
  const accountQuestioned = form.error?.details?.inUse === form.values.accountNo;

  async function save() {
    const values = await pin.valuesToSave();
    const details = parseInput(inputs.customer, { ...values, expectedRevision: story.revision });
    if (!accountQuestioned && (!story.customer || isOtherAccount(details.accountNo, story.customer))) {
      const others = await commands.jobsOnAccount(details.accountNo, jobId);
      if (others.length) throw accountInUse(others, values.accountNo);
    }
    clashes.ownSave(fieldsOf(await send(details)));
  }

  const leaving = useLeaveGuard(form.isEdited, form.busy);
  return { form, pin, saved, clashes, accountQuestioned, leaving, save: () => form.submit(save) };
}
