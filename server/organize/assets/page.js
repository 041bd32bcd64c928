/** Conveniences for the organizer's page. Every form also works without them. */

const all = (/** @type {string} */ selector) =>
  /** @type {HTMLElement[]} */ ([...document.querySelectorAll(selector)]);

for (const button of all('[data-print]')) {
  button.hidden = false;
  button.onclick = () => print();
}

for (const button of navigator.clipboard ? all('[data-copy]') : []) {
  button.hidden = false;
  button.onclick = async () => {
    await navigator.clipboard.writeText(button.dataset.copy ?? '');
    button.textContent = 'Copied';
  };
}

const zones = /** @type {HTMLSelectElement | null} */ (document.querySelector('#timezone'));
if (zones && !zones.value) {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  if (![...zones.options].some(({ value }) => value === timeZone)) zones.add(new Option(timeZone));
  zones.value = timeZone;
}

// A button for what cannot be undone starts disabled, so that a double tap on the page before misses it.
for (const button of all('.danger')) {
  button.toggleAttribute('disabled', true);
  setTimeout(() => button.removeAttribute('disabled'), 500);
}

// Typed text is not lost without a question.
let isTyped = false;
for (const field of all('.fields :is([type=text], textarea)'))
  field.oninput = () => (isTyped = true);
addEventListener('beforeunload', (event) => isTyped && event.preventDefault());

// A double tap sends a form once. A download leaves the page where it is, so the form is soon free again.
const DOUBLE_TAP = 3000;
addEventListener('submit', (event) => {
  const form = /** @type {HTMLFormElement} */ (event.target);
  if (form.method !== 'post') return;
  if (form.ariaBusy) return event.preventDefault();
  if (form.matches('.fields')) isTyped = false;
  form.ariaBusy = 'true';
  setTimeout(() => (form.ariaBusy = null), DOUBLE_TAP);
});

// The search answers while it is typed in. If that fails, its button still sends it.
const search = /** @type {HTMLInputElement | null} */ (document.querySelector('#search'));
let lastSearch = new AbortController();
search?.addEventListener('input', async () => {
  lastSearch.abort();
  const { signal } = (lastSearch = new AbortController());
  const address = `?${new URLSearchParams({ search: search.value })}`;
  const html = await fetch(address, { signal })
    .then((reply) => reply.text())
    .catch(() => '');
  const page = new DOMParser().parseFromString(html, 'text/html');
  if (signal.aborted || !page.getElementById('found')) return;
  for (const part of all('#found, #found-count')) {
    part.replaceChildren(...(page.getElementById(part.id)?.childNodes ?? []));
  }
  history.replaceState(null, '', address);
});
search?.addEventListener('focus', () => search.select());
