// Every page works without this script. Its lines are joined, so each statement ends in a semicolon.
const { document, navigator, location, addEventListener } = globalThis;
const sending = document.querySelector('#sending');
const POLL_MS = 700;

document.addEventListener('submit', (event) => {
  if (!navigator.onLine) event.preventDefault();
  sending.textContent = sending.dataset[navigator.onLine ? 'sending' : 'offline'];
});
for (const type of ['pageshow', 'online']) addEventListener(type, () => (sending.textContent = ''));

for (const button of document.querySelectorAll('[data-copy]')) {
  // Browsers offer the clipboard only over HTTPS.
  button.hidden = !navigator.clipboard;
  button.addEventListener('click', async () => {
    await navigator.clipboard.writeText(document.querySelector('#copied').value);
    button.textContent = button.dataset.copy;
  });
}

// Work that runs on the server: the bar follows it, and the page is loaded again when it ends.
const bar = document.querySelector('progress[data-follow]');
async function follow() {
  const work = await fetch(bar.dataset.follow)
    .then((response) => (response.redirected || response.status === 404 ? {} : response.json()))
    .catch(() => ({ isRunning: true }));
  if (!work.isRunning) return location.replace(location.pathname);
  if (work.total) Object.assign(bar, { max: work.total, value: work.done });
  setTimeout(follow, POLL_MS);
}
if (bar) follow();
