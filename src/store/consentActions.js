import { updateSettings } from './settingsActions';

function recordConsent(app, consent) {
  app.runtime.setState({ consent });
  if (app.store.read('settings').consentStatus !== consent.status) {
    updateSettings(app, { consentStatus: consent.status });
  }
}

/** Refreshes consent, and shows the form if the region requires an answer. */
export async function gatherConsent(app) {
  recordConsent(app, await app.services.consent.gather());
}

/** Resolves to 'shown', 'notRequired', 'offline' or 'failed'. */
export async function showPrivacyOptions(app) {
  if (!app.runtime.getState().isOnline) {
    return 'offline';
  }
  try {
    if (app.runtime.getState().consent === null) {
      await gatherConsent(app);
    }
    if (!app.runtime.getState().consent.hasPrivacyOptions) {
      return 'notRequired';
    }
    // No ads are requested until the new answer is known, even if reading it fails.
    app.runtime.setState({ consent: null });
    recordConsent(app, await app.services.consent.showPrivacyOptions());
    return 'shown';
  } catch {
    return 'failed';
  }
}
