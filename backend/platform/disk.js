import fs from 'node:fs';
import path from 'node:path';

export function syncPath(target) {
  const descriptor = fs.openSync(target, 'r');
  fs.fsyncSync(descriptor);
  fs.closeSync(descriptor);
}

/** A new name survives a power cut only once its folder is on disk too. */
export function renameDurably(from, to) {
  fs.renameSync(from, to);
  syncPath(path.dirname(to));
}
