import { byId, onSubmit, post, query, show } from './forms.js';

const here = Intl.DateTimeFormat().resolvedOptions().timeZone;
for (const zone of new Set([here, ...Intl.supportedValuesOf('timeZone')])) byId('setup').timeZone.add(new Option(zone));

onSubmit('setup', async (typed) => {
  await post('/setup', { ...typed, token: query.token });
  byId('address').textContent = typed.email;
  show('done');
});

byId('correct').addEventListener('click', () => show('setup'));
