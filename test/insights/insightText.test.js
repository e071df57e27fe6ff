import { toInsightText } from '../../src/rules/insightText';

test('Markdown becomes plain text', () => {
  const reply =
    '## Focus\r\n\r\n**Mornings** are *best*.\n\n\n\n* Start early\n- Rest `often`\n';
  expect(toInsightText(reply, [])).toBe(
    'Focus\n\nMornings are best.\n\n• Start early\n• Rest often',
  );
});

test('habit labels get their names back, exactly as typed', () => {
  const names = ['Habit 2', '*$& run*'];
  expect(toInsightText('**Habit 1**, habit 2 and Habit 12', names)).toBe(
    'Habit 2, *$& run* and Habit 12',
  );
});

test.each([
  'Keep blocks < 30 min and breaks > 5 min.',
  'C# and client_a_b took 2 * 25 minutes.',
])('"%s" is unchanged', reply => {
  expect(toInsightText(reply, [])).toBe(reply);
});

test('the text is cut to 1,200 characters without splitting one', () => {
  expect(toInsightText(`${'a'.repeat(1199)}👨‍👩‍👧 more`, [])).toBe(
    `${'a'.repeat(1199)}👨‍👩‍👧`,
  );
});
