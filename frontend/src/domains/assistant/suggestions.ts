import type { ChatContext } from '@shelf-audit/core';

const VISITS = 'How many visits are left today?';
const AVERAGE = "What's my average this week?";

/** First questions, the likeliest for each screen first. */
export const SUGGESTIONS: Record<ChatContext['contextType'], string[]> = {
  audit: ['Explain this result', AVERAGE, VISITS],
  visit: [VISITS, AVERAGE, 'What was missing on this visit?'],
  store: ['How is this store doing?', 'Why did this store last fail?', VISITS],
  program: ['How is this program doing?', 'Why did the last audit fail?', VISITS],
};
