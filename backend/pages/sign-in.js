import { byId, onSubmit, post, query, show } from './forms.js';

const codeChallenge = query.code_challenge;
let email;

function askForProof(address) {
  email = address;
  byId('address').textContent = email;
  byId('prove').reset();
  show('prove');
}

onSubmit('ask', async (typed) => {
  await post('/auth/code', { email: typed.email, codeChallenge });
  askForProof(typed.email);
});

// For a page that was closed while its user read their mail, and has been opened again.
byId('have').addEventListener('click', () => byId('ask').reportValidity() && askForProof(byId('ask').email.value));

// The server has checked redirect_uri before serving this page.
onSubmit('prove', async ({ code }) => {
  await post('/auth/check', { email, code, codeChallenge });
  const answer = { code, email, state: query.state };
  const pairs = Object.entries(answer).map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  // A phone's browser opens an app unasked only just after a tap, which a slow answer outlasts.
  byId('return').href = `${query.redirect_uri}?${pairs.join('&')}`;
  show('back');
  location.replace(byId('return').href);
});

byId('again').addEventListener('click', () => show('ask'));
