import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGeminiCoach } from '../../src/services/geminiCoach';

let server;
let receivedRequest;
let sendResponse;

beforeEach(async () => {
  server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    receivedRequest = { method, url, headers, body: await json(request) };
    sendResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  setReply({});
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

function setReply(body, status = 200) {
  sendResponse = response =>
    response.writeHead(status).end(JSON.stringify(body));
}

function requestAdvice(options) {
  const baseUrl = `http://127.0.0.1:${server.address().port}/`;
  const coach = createGeminiCoach({ apiKey: 'test-key', baseUrl, ...options });
  return coach.generateAdvice({ instruction: 'Be brief.', prompt: '{}' });
}

test('the request is one generateContent POST with the key in a header', async () => {
  await requestAdvice();
  expect(receivedRequest).toEqual({
    method: 'POST',
    url: '/v1beta/models/gemini-flash-latest:generateContent',
    headers: expect.objectContaining({ 'x-goog-api-key': 'test-key' }),
    body: {
      systemInstruction: { parts: [{ text: 'Be brief.' }] },
      contents: [{ role: 'user', parts: [{ text: '{}' }] }],
      generationConfig: { maxOutputTokens: 4096 },
      store: false,
    },
  });
});

test('a proxy receives no key header when there is no key', async () => {
  await requestAdvice({ apiKey: '' });
  expect(receivedRequest.headers).not.toHaveProperty('x-goog-api-key');
});

test.each([
  [{ apiKey: '', baseUrl: undefined }, false],
  [{ apiKey: 'key' }, true],
  [{ baseUrl: 'https://coach.example.com' }, true],
])(
  'with the settings %j, availability is %s',
  (settings, expectedAvailability) => {
    expect(createGeminiCoach(settings).isAvailable()).toBe(
      expectedAvailability,
    );
  },
);

test("the first candidate's text parts are joined, without its thoughts", async () => {
  const parts = [
    { text: 'Hmm.', thought: true },
    { text: 'Start ' },
    {},
    { text: 'early.' },
  ];
  setReply({
    candidates: [
      { content: { parts }, finishReason: 'STOP' },
      { content: { parts: [{ text: 'No.' }] } },
    ],
    modelVersion: 'gemini-test',
  });
  expect(await requestAdvice()).toEqual({
    text: 'Start early.',
    model: 'gemini-test',
  });
});

test.each([
  {},
  { candidates: [] },
  { candidates: [{}] },
  { candidates: [{ content: {} }] },
])('the reply %j has no text', async body => {
  setReply(body);
  expect((await requestAdvice()).text).toBe('');
});

test.each([
  [{ promptFeedback: { blockReason: 'SAFETY' } }, 'blocked'],
  [
    {
      candidates: [
        { finishReason: 'SAFETY', content: { parts: [{ text: 'Part' }] } },
      ],
    },
    'blocked',
  ],
  [{ candidates: [{ finishReason: 'RECITATION' }] }, 'blocked'],
  [
    {
      candidates: [
        {
          finishReason: 'MAX_TOKENS',
          content: { parts: [{ text: 'Your bes' }] },
        },
      ],
    },
    'empty',
  ],
  [{ candidates: 'unexpected' }, 'empty'],
])('the reply %j fails as %s', async (body, code) => {
  setReply(body);
  await expect(requestAdvice()).rejects.toMatchObject({ code });
});

test.each([
  [400, 'refused'],
  [402, 'refused'],
  [403, 'refused'],
  [404, 'refused'],
  [429, 'unavailable'],
  [500, 'unavailable'],
  [503, 'unavailable'],
  [504, 'timeout'],
])('HTTP %d fails as %s', async (status, code) => {
  setReply(
    { error: { code: status, message: 'Failure', status: 'FAILED' } },
    status,
  );
  await expect(requestAdvice()).rejects.toMatchObject({ code });
});

test.each([
  [
    'an HTML page',
    response => response.end('<html>Sign in to Wi-Fi</html>'),
    'empty',
  ],
  ['a dropped connection', response => response.destroy(), 'offline'],
])('%s fails with its code', async (_, respond, code) => {
  sendResponse = respond;
  await expect(requestAdvice()).rejects.toMatchObject({ code });
});

test.each([
  ['no response', () => {}],
  ['a stalled body', response => response.writeHead(200).write('{')],
])('%s times out', async (_, respond) => {
  sendResponse = respond;
  await expect(requestAdvice({ timeoutMs: 300 })).rejects.toMatchObject({
    code: 'timeout',
  });
});
