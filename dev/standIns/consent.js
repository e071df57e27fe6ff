import { createStore } from 'zustand/vanilla';
import { createDeviceState } from './deviceState';

/** Simulates Google's consent tool. `region` is 'none', 'eea' or 'us'. */
export function createConsent(deviceEntries) {
  const state = createDeviceState(deviceEntries, 'consent', {
    region: 'none',
    answer: null,
    isFailing: false,
  });
  // `submitAnswer` is set while the form is open, and takes 'accepted' or 'refused'.
  const form = createStore(() => ({ submitAnswer: null }));

  async function requestConsent(shouldShowForm) {
    if (state.getState().isFailing) {
      throw new Error('Simulated consent failure');
    }
    if (shouldShowForm) {
      const answer = await new Promise(resolve =>
        form.setState({ submitAnswer: resolve }),
      );
      form.setState({ submitAnswer: null });
      state.setState({ answer });
    }
    const { region, answer } = state.getState();
    return {
      status: region === 'eea' ? 'obtained' : 'notRequired',
      canRequestAds: true,
      allowsPersonalizedAds: region === 'eea' && answer === 'accepted',
      hasPrivacyOptions: region !== 'none',
    };
  }

  return {
    state,
    form,
    gather: () =>
      requestConsent(
        state.getState().region === 'eea' && state.getState().answer === null,
      ),
    showPrivacyOptions: () => requestConsent(true),
  };
}
