import { isBlockActive } from '../rules/timer';
import { WIDGET_LINKS } from '../rules/widgetTimeline';
import { syncClock } from './clockActions';
import { reportFailure, requestTab } from './runtimeActions';
import { skipBreak, startTimer } from './timerActions';

export const openWebPage = (app, url) =>
  app.services.links
    .open(url)
    .catch(error => reportFailure(app, 'link', error));

/** Starts focus in place of an offered break, but never disturbs an active block. */
function startFocusIfInactive(app) {
  if (
    syncClock(app) &&
    !isBlockActive(app.store.read('timer')) &&
    skipBreak(app)
  ) {
    startTimer(app);
  }
}

export function handleDeepLink(app, url) {
  if (url === WIDGET_LINKS.start) {
    startFocusIfInactive(app);
  }
  if (Object.values(WIDGET_LINKS).includes(url)) {
    requestTab(app, 'Timer');
  }
}
