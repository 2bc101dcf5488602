const query = new URLSearchParams(location.search);
const intentUrl = `/api/payment-intents/${encodeURIComponent(query.get('intent_id'))}`;
const actions = document.getElementById('actions');

function showMessage(text) {
  Object.assign(document.getElementById('message'), { textContent: text, hidden: false });
}

async function fetchIntent(url, init) {
  const response = await fetch(url, init);
  const body = await response.json();
  if (!response.ok) throw new Error(body.message);
  return body;
}

/** Like the real page, this one redirects only on success: a declined shopper may try again. */
function showIntent(intent) {
  document.getElementById('amount').textContent = `RM${intent.amount.toFixed(2)}`;
  if (intent.client_secret !== query.get('client_secret')) {
    showMessage('This payment link is not valid.');
  } else if (intent.status === 'SUCCEEDED') {
    const successUrl = new URL(query.get('successUrl'));
    successUrl.searchParams.set('id', intent.id);
    location.replace(successUrl);
  } else if (intent.status === 'CANCELLED') {
    showMessage('This payment was cancelled.');
  } else {
    if (intent.latest_payment_attempt?.status === 'FAILED')
      showMessage('The payment was declined.');
    actions.disabled = false;
  }
}

function loadIntent(url, init) {
  actions.disabled = true;
  fetchIntent(url, init).then(showIntent, (error) => showMessage(error.message));
}

for (const section of document.querySelectorAll('[data-method]')) {
  section.hidden = section.dataset.method !== query.get('method');
}

for (const button of actions.querySelectorAll('button')) {
  button.addEventListener('click', () =>
    loadIntent(`${intentUrl}/attempts`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ outcome: button.dataset.outcome }),
    }),
  );
}

loadIntent(intentUrl);
