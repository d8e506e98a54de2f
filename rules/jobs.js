/** A job's details, as one revision holds them, when nothing has been entered. */
export const NO_DETAILS = {
  name: null,
  accountNo: null,
  phone: null,
  address: null,
  lat: null,
  lng: null,
  approximate: false,
  area: null,
  plannedDate: null,
  note: null,
};

/** The parts that two people can change independently. A pin belongs to its address, so those are one part. */
export const DETAIL_PARTS = {
  name: { label: 'Customer name', fields: ['name'] },
  accountNo: { label: 'Account number', fields: ['accountNo'] },
  phone: { label: 'Phone', fields: ['phone'] },
  place: { label: 'Address and pin', fields: ['address', 'lat', 'lng', 'approximate'] },
  area: { label: 'Area', fields: ['area'] },
  plannedDate: { label: 'Planned date', fields: ['plannedDate'] },
  note: { label: 'Note', fields: ['note'] },
};

/** `{ field: { from, to } }` for each field of `after` that differs in `before`. */
export const changesBetween = (before, after) =>
  Object.fromEntries(
    Object.entries(after).flatMap(([field, to]) =>
      before[field] === to ? [] : [[field, { from: before[field], to }]],
    ),
  );

/** Lays `mine`, an edit of `base`, over `theirs`. `clashes` names the parts that both changed, differently. */
export function mergeDetails(base, mine, theirs) {
  const merged = { ...theirs };
  const clashes = [];
  for (const [part, { fields }] of Object.entries(DETAIL_PARTS)) {
    const differ = (a, b) => fields.some((field) => a[field] !== b[field]);
    if (!differ(mine, base)) continue;
    if (differ(theirs, base) && differ(theirs, mine)) clashes.push(part);
    for (const field of fields) merged[field] = mine[field];
  }
  return { merged, clashes };
}

/** The values that an installer may correct in a record. */
export const AMENDABLE = { reading: 'Initial reading', sealNo: 'Seal number', accountNo: 'Account number' };
