/** Shows the message `errors.<kind>`. */
export const reportFailure = (app, kind, error) =>
  app.runtime.setState({ failure: { kind, error } });

/** Opens a route as soon as the navigator is mounted. */
export const requestNavigation = (app, route, params) =>
  app.runtime.setState({ navigationRequest: { route, params } });

export const requestTab = (app, screen) =>
  requestNavigation(app, 'Tabs', { screen });

export const clearNavigationRequest = app =>
  app.runtime.setState({ navigationRequest: null });

export const clearCompletion = app =>
  app.runtime.setState({ completion: null });

export const clearFailure = app => app.runtime.setState({ failure: null });
