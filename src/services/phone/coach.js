import { GEMINI_API_KEY, GEMINI_BASE_URL, GEMINI_MODEL } from '@env';
import { createGeminiCoach } from '../geminiCoach';

export const coach = createGeminiCoach({
  apiKey: GEMINI_API_KEY,
  model: GEMINI_MODEL,
  baseUrl: GEMINI_BASE_URL,
});
