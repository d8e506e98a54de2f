import { foldText, ungrouped } from '@rules';

const compact = (text) => ungrouped(foldText(text));

/** The jobs that have every typed word, whatever its accents, spaces and hyphens. */
export function matching(jobs, typed) {
  const words = foldText(typed).split(/[ ,]/).map(compact).filter(Boolean);
  if (!words.length) return jobs;
  return jobs?.filter(({ serial, customer: { name, address, area, accountNo, phone } }) => {
    const text = compact([serial, name, address, area, accountNo, phone].join());
    return words.every((word) => text.includes(word));
  });
}
