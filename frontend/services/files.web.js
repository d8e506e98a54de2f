import { MINUTE } from '@rules';

export const discardFile = (uri) => URL.revokeObjectURL(uri);

export async function offerFile(name, type, bytes) {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => discardFile(href), MINUTE);
}

// A browser writes no plain files.
export function clearScratch() {}
