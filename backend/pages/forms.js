export const byId = (id) => document.getElementById(id);
export const query = Object.fromEntries(new URLSearchParams(location.search));

const unreachable = () =>
  Promise.reject(new Error('The server cannot be reached. Check your connection and try again.'));

export async function post(path, body) {
  const response = await fetch(path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  }).catch(unreachable);
  // A proxy or a Wi-Fi portal answers with a page of its own.
  const { message } = await response.json().catch(unreachable);
  if (!response.ok) throw new Error(message);
}

const alert = document.querySelector('[role=alert]');
// An error is about what was sent, so it goes when that changes.
document.addEventListener('input', () => (alert.textContent = ''));

export function show(id) {
  alert.textContent = '';
  for (const card of document.querySelectorAll('.card')) card.hidden = card.id !== id;
  byId(id).querySelector('input')?.focus();
}

export function onSubmit(id, handle) {
  const form = byId(id);
  const button = form.querySelector('button');
  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    button.disabled = true;
    alert.textContent = '';
    await handle(Object.fromEntries(new FormData(form))).catch((error) => (alert.textContent = error.message));
    button.disabled = false;
  });
}
