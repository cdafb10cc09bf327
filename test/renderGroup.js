import { buildGroup } from './factories/groups';
import { renderApp } from './renderApp';

/** Starts the app at one `tab` of `group`. The other options go to renderApp. */
export function renderGroup({ tab = 'members', group = buildGroup(), routes, ...options } = {}) {
  return renderApp({
    path: `groups/${group.id}?tab=${tab}`,
    routes: { [`GET /groups/${group.id}`]: { group }, ...routes },
    ...options,
  });
}
