export * from './attention.js';
export * from './batches.js';
export * from './capture.js';
export * from './days.js';
export * from './evidence.js';
export * from './installer-state.js';
export * from './jobs.js';
export * from './limits.js';
export * from './live.js';
export * from './meter-face.js';
export * from './people.js';
export * from './reading.js';
export * from './recipients.js';
export * from './refusals.js';
export * from './remedies.js';
export * from './serials.js';
export * from './sign-in.js';
export * from './steps.js';
export * from './text.js';
export * from './track-record.js';
export * from './transitions.js';
export * from './visibility.js';
export * from './vocabulary.js';
export * from './working-time.js';

// Named, so that the app loads the libraries behind these only when it first needs one.
export { fields, inputs, parseInput, refusalOf } from './inputs.js';
export { readPin } from './place.js';
export { readSerialList, reviewSerialList } from './serial-list.js';
