/* global document, DOMParser, location, window */
// Runs in the supplier's browser. The form works without it.
const form = document.forms.answer;
const byId = (id) => document.getElementById(id);
const say = (what) => (byId('progress').textContent = form.dataset[what] ?? '');

const ticks = [...form.querySelectorAll('.parts input')];
const tickedHere = () => ticks.filter((tick) => tick.checked).length;
const tickedElsewhere = form.dataset.ticked - ticks.filter((tick) => tick.defaultChecked).length;

// Posts go one at a time and before the form's own, so that an older draft never overwrites a newer.
let queue = Promise.resolve();
let pending = 0;
let timer;

function post(work) {
  pending += 1;
  queue = queue
    .then(work)
    .catch(() => say('failed'))
    .then(() => (pending -= 1));
}

function draft() {
  const body = new FormData(form);
  body.delete('files');
  body.set('intent', 'autosave');
  return body;
}

// The reply says how the save went, and holds the list of files after an upload.
async function store(options) {
  const html = await (await fetch(form.action, { method: 'POST', ...options })).text();
  const reply = new DOMParser().parseFromString(html, 'text/html');
  const saved = reply.getElementById('saved');
  if (!saved) return say('failed');
  form.elements.seen.value = saved.dataset.seen || form.elements.seen.value;
  byId('progress').textContent = saved.textContent;
  const evidence = reply.getElementById('evidence');
  if (!evidence) return;
  const focused = document.activeElement === byId('files');
  byId('evidence').replaceWith(evidence);
  if (focused) byId('files').focus();
}

function save() {
  timer = clearTimeout(timer);
  post(() => store({ body: new URLSearchParams(draft()), keepalive: true }));
}

function changed() {
  say('');
  timer ??= setTimeout(save, 3000);
  for (const count of form.querySelectorAll('.count b'))
    count.textContent = tickedElsewhere + tickedHere();
}

function upload(files) {
  post(async () => {
    say('uploading');
    const body = draft();
    for (const file of files) body.append('files', file);
    await store({ body });
  });
}

const fold = (text) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

function narrow(search) {
  const words = fold(search).split(' ');
  for (const { parentNode: row } of ticks)
    row.hidden = !words.every((word) => fold(row.textContent).includes(word));
}

form.addEventListener('input', () => fetch(form.dataset.start, { method: 'POST' }), { once: true });

form.addEventListener('input', ({ target }) => {
  if (target.id === 'find') narrow(target.value);
  else if (target.id === 'files') upload([...target.files]);
  else changed();
});

form.addEventListener('submit', (event) => {
  const { submitter } = event;
  // "All" means all that the search found, or else those of every page, which takes the server.
  if (['all', 'none'].includes(submitter?.value) && (byId('find')?.value || !byId('paging'))) {
    event.preventDefault();
    for (const tick of ticks) if (!tick.parentNode.hidden) tick.checked = submitter.value === 'all';
    return changed();
  }
  timer = clearTimeout(timer);
  if (pending === 0) return;
  event.preventDefault();
  queue.then(() => form.requestSubmit(submitter));
});

document.addEventListener('visibilitychange', () => timer && save());
// A page that Back brings out of the browser's cache may be about parts that were answered since.
window.addEventListener('pageshow', ({ persisted }) => {
  if (persisted) queue.then(() => location.replace(form.action));
});
byId('finder')?.removeAttribute('hidden');
