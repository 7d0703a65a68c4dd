import { applyCompletion } from '@/services/quick-add/completion';
import { parseQuickAdd } from '@/services/quick-add/parser';
import { findByName } from '@/shared/utils/text';

/** Wednesday. */
const NOW = new Date('2027-01-13T10:00');
const NO_VALUES = {
  dueDate: null,
  dueTime: null,
  priority: 'none',
  projectName: null,
  labelNames: [],
  repeat: null,
};

test.each([
  ['Call mum at 6pm', { title: 'Call mum', dueDate: '2027-01-13', dueTime: '18:00' }],
  ['Run 7:30am', { title: 'Run', dueDate: '2027-01-14', dueTime: '07:30' }],
  ['Piano lesson wednesday', { title: 'Piano lesson', dueDate: '2027-01-20' }],
  ['Renew licence 5/1', { title: 'Renew licence', dueDate: '2028-01-05' }],
  [
    'Status call every friday 3pm !2',
    {
      title: 'Status call',
      dueDate: '2027-01-15',
      dueTime: '15:00',
      priority: 'medium',
      repeat: { freq: 'weekly', interval: 1 },
    },
  ],
  ['Send March invoice by fri', { title: 'Send March invoice', dueDate: '2027-01-15' }],
  ['Report due by fri at 5pm', { title: 'Report', dueDate: '2027-01-15', dueTime: '17:00' }],
  ['Pay rent TOMORROW, !HIGH.', { title: 'Pay rent', dueDate: '2027-01-14', priority: 'high' }],
  ['Log standup today 9:30', { title: 'Log standup', dueDate: '2027-01-13', dueTime: '09:30' }],
  ['Call Jan 7 pm', { title: 'Call Jan', dueDate: '2027-01-13', dueTime: '19:00' }],
  ['Move monday meeting tomorrow', { title: 'Move monday meeting', dueDate: '2027-01-14' }],
  ['Fix !1 bug !3', { title: 'Fix !1 bug', priority: 'low' }],
  [
    'Fix footer #big-site @Phone @phone @café',
    { title: 'Fix footer', projectName: 'big-site', labelNames: ['Phone', 'café'] },
  ],
])('parseQuickAdd parses "%s"', (text, expected) => {
  expect(parseQuickAdd(text, NOW)).toMatchObject({ ...NO_VALUES, ...expected });
});

test.each([
  'Buy 1/2 kg rice',
  'Read the 9/11 report',
  'Email bob@acme.example',
  'Learn C#',
  "Read Monday's notes",
  'Buy sun cream',
  'Register for the SAT',
  'Offer 24/7 support',
  'Move the 3pm meeting',
  'Write daily summary',
  'Check 31/2',
  'Check 2027-02-30',
  'Check 5/13',
  'Check 25:00',
  'Check 13pm',
  'Check !5',
  'Close #123',
  'Water every 0 days',
  'Water every 366 days',
  'Buy 15 apples',
  'Refactor constructor',
  'Meet @ home',
])('parseQuickAdd leaves "%s" as text', (text) => {
  expect(parseQuickAdd(text, NOW)).toMatchObject({ ...NO_VALUES, title: text });
});

test.each([
  ['in 3 days', '2027-01-16'],
  ['in 1 day', '2027-01-14'],
  ['in 2 weeks', '2027-01-27'],
  ['2027-03-01', '2027-03-01'],
  ['5/1/2026', '2026-01-05'],
  ['13/1', '2027-01-13'],
  ['1/2', '2027-02-01'],
  ['29/2', '2028-02-29'],
  ['15 jan', '2027-01-15'],
  ['January 2nd', '2028-01-02'],
  ['on 3rd march', '2027-03-03'],
  ['jan 15, 2029', '2029-01-15'],
  ['next wednesday', '2027-01-20'],
  ['next friday', '2027-01-15'],
  ['this wednesday', '2027-01-13'],
])('parseQuickAdd reads the date "%s" as %s', (phrase, dueDate) => {
  expect(parseQuickAdd(`Ship ${phrase}`, NOW)).toMatchObject({ title: 'Ship', dueDate });
});

test.each([
  ['7 pm', '19:00'],
  ['19:00', '19:00'],
  ['12am', '00:00'],
  ['12pm', '12:00'],
  ['0:05', '00:05'],
])('parseQuickAdd reads the time "%s" as %s', (phrase, dueTime) => {
  expect(parseQuickAdd(`Ship ${phrase}`, NOW)).toMatchObject({ title: 'Ship', dueTime });
});

test.each([
  ['!1', 'high'],
  ['!med', 'medium'],
  ['!medium', 'medium'],
  ['!low', 'low'],
])('parseQuickAdd reads "%s" as %s priority', (phrase, priority) => {
  expect(parseQuickAdd(`Ship ${phrase}`, NOW).priority).toBe(priority);
});

test.each([
  ['every day', 'daily', 1, '2027-01-13'],
  ['every day 7am', 'daily', 1, '2027-01-14'],
  ['every weekday', 'weekdays', 1, '2027-01-13'],
  ['every wednesday', 'weekly', 1, '2027-01-13'],
  ['every wednesday 9am', 'weekly', 1, '2027-01-20'],
  ['every 2 weeks', 'weekly', 2, '2027-01-13'],
  ['every month 31 jan', 'monthly', 1, '2027-01-31'],
  ['every year', 'yearly', 1, '2027-01-13'],
])('parseQuickAdd reads "%s" as %s with interval %i from %s', (phrase, freq, interval, dueDate) => {
  expect(parseQuickAdd(`Ship ${phrase}`, NOW)).toMatchObject({
    title: 'Ship',
    repeat: { freq, interval },
    dueDate,
  });
});

test('parseQuickAdd starts a weekdays series typed on Saturday on Monday', () => {
  expect(parseQuickAdd('Standup every weekday', new Date('2027-01-09T10:00')).dueDate).toBe(
    '2027-01-11',
  );
});

test('parseQuickAdd applies a typed time to selectedDate', () => {
  expect(parseQuickAdd('Lunch 1pm', NOW, { selectedDate: '2027-02-02' })).toMatchObject({
    dueDate: '2027-02-02',
    dueTime: '13:00',
  });
});

test('parseQuickAdd uses the earlier token when the later one is dismissed', () => {
  expect(
    parseQuickAdd('Tomorrow plan Black Friday', NOW, { dismissedPhrases: ['friday'] }),
  ).toMatchObject({ title: 'plan Black Friday', dueDate: '2027-01-14' });
});

test.each(['Big Site', '2027', 'Acme Inc.', 'R&D'])(
  'applyCompletion writes a token that matches the project "%s"',
  (name) => {
    const { projectName } = parseQuickAdd(applyCompletion('Ship #', name), NOW);

    expect(findByName([{ name }], projectName)).toEqual({ name });
  },
);

test('parseQuickAdd reads a second occurrence of a dismissed phrase', () => {
  expect(
    parseQuickAdd('Plan Black Friday sale friday', NOW, { dismissedPhrases: ['friday'] }),
  ).toMatchObject({ title: 'Plan Black Friday sale', dueDate: '2027-01-15' });
});
