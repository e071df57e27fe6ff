import { useStore } from 'zustand';
import { Section, StateSelect } from './controls';

const FAILURE_OPTIONS = { Works: false, Fails: true };

const COACH_BEHAVIORS = {
  Answers: 200,
  'Times out': 'timeout',
  'Loses the network': 'networkError',
  'Blocks the reply': 'blocked',
  'Sends no text': 'empty',
  'HTTP 400': 400,
  'HTTP 429': 429,
  'HTTP 503': 503,
  'Has no key': 'noKey',
};

export const ServiceSection = ({
  services: { ads, billing, coach, consent, files, links, network },
}) => {
  const openedUrl = useStore(links.state, state => state.openedUrl);
  return (
    <Section title="Outside services">
      <StateSelect
        label="Network"
        state={network.state}
        field="isOnline"
        options={{ Online: true, Offline: false }}
      />
      <StateSelect
        label="Plan"
        state={billing.state}
        field="plan"
        options={{
          Free: 'free',
          Trial: 'trial',
          Pro: 'pro',
          Expired: 'expired',
        }}
        onChange={billing.setPlan}
      />
      <StateSelect
        label="Store"
        state={billing.state}
        field="storeStatus"
        options={{
          Reachable: 'reachable',
          Unreachable: 'unreachable',
          'None, as on Android': 'unsupported',
        }}
      />
      <StateSelect
        label="Next purchase"
        state={billing.state}
        field="purchaseOutcome"
        options={{
          Succeeds: 'purchased',
          'Is pending': 'pending',
          'Is cancelled': 'cancelled',
        }}
      />
      <StateSelect
        label="Gemini"
        state={coach.state}
        field="behavior"
        options={COACH_BEHAVIORS}
      />
      <StateSelect
        label="Consent region at next launch"
        state={consent.state}
        field="region"
        options={{ None: 'none', EEA: 'eea', US: 'us' }}
      />
      <StateSelect
        label="Consent tool"
        state={consent.state}
        field="isFailing"
        options={FAILURE_OPTIONS}
      />
      <StateSelect
        label="Ad banner"
        state={ads.state}
        field="isFailing"
        options={FAILURE_OPTIONS}
      />
      <StateSelect
        label="File export"
        state={files.state}
        field="isFailing"
        options={FAILURE_OPTIONS}
      />
      {openedUrl && <p>Last page opened: {openedUrl}</p>}
    </Section>
  );
};
