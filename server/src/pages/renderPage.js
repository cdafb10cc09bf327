import { relative } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';

const SOURCE_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const LAYOUT_URL = new URL('./layout.eta', import.meta.url);
const MISSING_PAGE_URL = new URL('./missingPage.eta', import.meta.url);

const PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  // Replaces helmet's policy, whose upgrade-insecure-requests blocks the assets on plain http.
  'Content-Security-Policy': [
    "default-src 'self'",
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data:",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; '),
  'X-Robots-Tag': 'noindex',
};

const eta = new Eta({ views: SOURCE_DIRECTORY, cache: true });

function renderTemplate(templateUrl, data) {
  return eta.render(relative(SOURCE_DIRECTORY, fileURLToPath(templateUrl)), data);
}

/**
 * Responds with the eta template at the file URL `templateUrl`, inside the shared layout. `data` is
 * the template's `it`; the layout reads its `title`.
 */
export function renderPage(response, templateUrl, data) {
  const body = renderTemplate(templateUrl, data);
  response.set(PAGE_HEADERS).send(renderTemplate(LAYOUT_URL, { ...data, body }));
}

/** Responds with status 404, for a link that is unknown or revoked. */
export function renderMissingPage(response) {
  renderPage(response.status(404), MISSING_PAGE_URL, { title: 'This link no longer works' });
}
