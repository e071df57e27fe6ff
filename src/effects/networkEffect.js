export const startNetworkEffect = app => ({
  stop: app.services.network.subscribe(isOnline =>
    app.runtime.setState({ isOnline }),
  ),
});
