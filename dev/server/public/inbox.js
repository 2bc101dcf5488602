const REFRESH_INTERVAL_MS = 1000;
const statusLine = document.getElementById('status');

/** Sets `textContent`, so that a message is never parsed as HTML. */
function createElement(tagName, textContent = '') {
  return Object.assign(document.createElement(tagName), { textContent });
}

function createCard({ title, text, note }) {
  const card = createElement('li');
  card.append(
    createElement('strong', title),
    createElement('p', text),
    createElement('small', note),
  );
  return card;
}

async function fetchList(name) {
  return (await fetch(`/api/${name}`)).json();
}

/** Leaves an unchanged list alone, which preserves a text selection. */
function showCards(listId, cards) {
  const list = document.getElementById(listId);
  const elements = cards.map(createCard);
  const text = elements.map(({ textContent }) => textContent).join('');
  if (list.textContent !== text) list.replaceChildren(...elements);
}

async function refreshMessages() {
  const [messages, pushes] = await Promise.all([fetchList('sms'), fetchList('pushes')]);
  showCards(
    'sms',
    messages
      .reverse()
      .map(({ to, text }) => ({ title: text.match(/\b\d{6}\b/)?.[0], text, note: to })),
  );
  showCards(
    'pushes',
    pushes.reverse().map(({ token, title, body }) => ({ title, text: body, note: token })),
  );
}

function createJobButton({ name }) {
  const button = createElement('button', name);
  button.addEventListener('click', async () => {
    button.disabled = true;
    const response = await fetch(`/api/jobs/${name}`, { method: 'POST' });
    button.textContent = `${name}: ${response.ok ? 'done' : 'failed'}`;
    button.disabled = false;
  });
  return button;
}

function refreshStatus() {
  refreshMessages().then(
    () => (statusLine.textContent = 'Newest first. Updates every second.'),
    () => (statusLine.textContent = 'The dev server is not running.'),
  );
}

refreshStatus();
setInterval(refreshStatus, REFRESH_INTERVAL_MS);

const logins = await fetchList('logins');
showCards(
  'logins',
  logins.map(({ phone, name, description }) => ({ title: phone, text: name, note: description })),
);
document.getElementById('jobs').append(...(await fetchList('jobs')).map(createJobButton));
