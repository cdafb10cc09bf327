/* global document, DOMParser, location */

const REFRESH_INTERVAL_MS = 5000;

function isLive() {
  return document.getElementById('match').dataset.status === 'live';
}

/** Replaces the match without a reload, which would close the scorecard and lose the scroll position. */
function replaceMatch(html) {
  const shownMatch = document.getElementById('match');
  const newMatch = new DOMParser().parseFromString(html, 'text/html').getElementById('match');
  const isOpen = shownMatch.querySelector('details[open]') !== null;
  newMatch.querySelector('details')?.toggleAttribute('open', isOpen);
  if (!newMatch.isEqualNode(shownMatch)) shownMatch.replaceWith(newMatch);
}

async function refreshMatch() {
  if (document.hidden || !isLive()) return;
  try {
    const response = await fetch(location.href, {
      signal: AbortSignal.timeout(REFRESH_INTERVAL_MS),
    });
    if (response.status === 404) location.reload();
    if (response.ok) replaceMatch(await response.text());
  } catch {
    document.querySelector('.header-aside .caption').textContent = 'No signal. Trying again';
  }
}

setInterval(refreshMatch, REFRESH_INTERVAL_MS);
