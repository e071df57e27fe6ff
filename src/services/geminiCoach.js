import * as v from 'valibot';
import { ServiceError } from './ServiceError';

const DEFAULT_BASE_URL = 'https://generativelanguage.googleapis.com';
const DEFAULT_MODEL = 'gemini-flash-latest';
const DEFAULT_TIMEOUT_MS = 45000;

/** The model's thinking counts against this limit, so a low one yields no text. */
const MAX_OUTPUT_TOKENS = 4096;

const partSchema = v.object({
  text: v.optional(v.string(), ''),
  thought: v.optional(v.boolean()),
});
const candidateSchema = v.object({
  content: v.optional(v.object({ parts: v.optional(v.array(partSchema)) })),
  finishReason: v.optional(v.string()),
});
const replySchema = v.object({
  candidates: v.optional(v.array(candidateSchema), []),
  promptFeedback: v.optional(v.object({ blockReason: v.optional(v.string()) })),
  modelVersion: v.optional(v.string()),
});

function getStatusErrorCode(status) {
  if (status === 504) {
    return 'timeout';
  }
  return status === 429 || status >= 500 ? 'unavailable' : 'refused';
}

function parseReply(bodyText) {
  const result = v.safeParse(
    v.pipe(v.string(), v.parseJson(), replySchema),
    bodyText,
  );
  if (!result.success) {
    throw new ServiceError('empty', 'The body is not a generateContent reply');
  }
  const { candidates, promptFeedback, modelVersion } = result.output;
  const stopReason =
    promptFeedback?.blockReason ?? candidates[0]?.finishReason ?? 'STOP';
  if (stopReason !== 'STOP') {
    const code = stopReason === 'MAX_TOKENS' ? 'empty' : 'blocked';
    throw new ServiceError(
      code,
      `Generation stopped with reason ${stopReason}`,
    );
  }
  const parts = candidates[0]?.content?.parts ?? [];
  const text = parts.map(part => (part.thought ? '' : part.text)).join('');
  return { text, modelVersion };
}

/** Creates the coach service. `apiKey` is optional when `baseUrl` names a proxy. */
export function createGeminiCoach({
  apiKey,
  model,
  baseUrl,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  sendRequest = fetch,
}) {
  const modelName = model || DEFAULT_MODEL;
  const origin = (baseUrl || DEFAULT_BASE_URL).replace(/\/+$/, '');

  async function postJson(body) {
    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await sendRequest(
        `${origin}/v1beta/models/${modelName}:generateContent`,
        {
          method: 'POST',
          headers: {
            'content-type': 'application/json',
            ...(apiKey && { 'x-goog-api-key': apiKey }),
          },
          body: JSON.stringify(body),
          credentials: 'omit',
          signal: controller.signal,
        },
      );
      return { status: response.status, bodyText: await response.text() };
    } catch (error) {
      throw new ServiceError(
        controller.signal.aborted ? 'timeout' : 'offline',
        error.message,
      );
    } finally {
      clearTimeout(timeoutId);
    }
  }

  async function generateAdvice({ instruction, prompt }) {
    const { status, bodyText } = await postJson({
      systemInstruction: { parts: [{ text: instruction }] },
      contents: [{ role: 'user', parts: [{ text: prompt }] }],
      generationConfig: { maxOutputTokens: MAX_OUTPUT_TOKENS },
      store: false,
    });
    if (status !== 200) {
      throw new ServiceError(
        getStatusErrorCode(status),
        `generateContent returned HTTP ${status}`,
      );
    }
    const { text, modelVersion } = parseReply(bodyText);
    return { text, model: modelVersion ?? modelName };
  }

  return { isAvailable: () => Boolean(apiKey || baseUrl), generateAdvice };
}
