import { createStore } from 'zustand/vanilla';
import { createGeminiCoach } from '../../src/services/geminiCoach';
import { waitForDelay } from './delay';

const TIMEOUT_MS = 3000;

const ADVICE = [
  'Your attention is strongest early in the day, so give those hours to the work that needs it most.',
  'When blocks start ending early, that is tiredness and not a lack of will. Take the long break, and tie each habit to something you already do.',
  "One thing to try: pick tomorrow's first task before you stop today.",
].join('\n\n');

/**
 * The real client over a simulated connection. `behavior` is an HTTP status,
 * 'timeout', 'networkError', 'blocked', 'empty' or 'noKey'.
 */
export function createCoach({ latencyMs }) {
  const state = createStore(() => ({
    behavior: 200,
    delayMs: latencyMs,
    replyText: ADVICE,
    requestBodies: [],
  }));

  async function sendRequest(_url, { body, signal }) {
    const { behavior, delayMs, replyText, requestBodies } = state.getState();
    state.setState({ requestBodies: [...requestBodies, body] });
    if (behavior === 'timeout') {
      await new Promise(resolve => signal.addEventListener('abort', resolve));
    }
    await waitForDelay(delayMs);
    if (signal.aborted || behavior === 'networkError') {
      throw new TypeError('Simulated network failure');
    }
    const candidate = {
      content: { parts: behavior === 'empty' ? [] : [{ text: replyText }] },
      finishReason: behavior === 'blocked' ? 'SAFETY' : 'STOP',
    };
    return {
      status: typeof behavior === 'number' ? behavior : 200,
      text: async () =>
        JSON.stringify({ candidates: [candidate], modelVersion: 'stand-in' }),
    };
  }

  return {
    ...createGeminiCoach({ timeoutMs: TIMEOUT_MS, sendRequest }),
    state,
    isAvailable: () => state.getState().behavior !== 'noKey',
  };
}
