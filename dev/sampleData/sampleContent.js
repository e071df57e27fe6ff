import { EVERY_DAY, WEEKDAYS } from '../../src/rules/habitSchedule';

const FRIDAY = 4;

export const SAMPLE_TAGS = [
  { name: 'Thesis', billable: false, color: 'violet' },
  { name: 'Client site', billable: true, color: 'amber' },
  { name: 'Statistics', billable: false, color: 'sky' },
];

export const SAMPLE_HABITS = [
  {
    name: 'Read 20 pages',
    icon: '📚',
    color: 'green',
    days: EVERY_DAY,
    reminderTime: null,
    getCheckRate: ({ daysAgo }) => (daysAgo < 23 ? 1 : 0.88),
  },
  {
    name: 'Meditate',
    icon: '🧘',
    color: 'violet',
    days: EVERY_DAY,
    reminderTime: '07:30',
    getCheckRate: ({ daysAgo }) => (daysAgo < 4 ? 1 : 0.8),
  },
  {
    name: 'Workout',
    icon: '🏋️',
    color: 'sky',
    days: WEEKDAYS,
    reminderTime: '18:00',
    getCheckRate({ daysAgo, weekday }) {
      if (daysAgo === 0) {
        return 0;
      }
      return weekday === FRIDAY ? 0.15 : 0.96;
    },
  },
  {
    name: 'Drink water',
    icon: '💧',
    color: 'teal',
    days: EVERY_DAY,
    reminderTime: null,
    getCheckRate: () => 0.97,
  },
  {
    name: 'Journal',
    icon: '✍️',
    color: 'pink',
    days: EVERY_DAY,
    reminderTime: '21:30',
    getCheckRate: () => 0.88,
  },
];

export const SAMPLE_ADVICE = [
  'Your mornings carry the week, and your afternoons are where blocks get cut short. One thing to try: take a real walk before your fifth block.',
  'You met your goal on most days, and short blocks were the ones you finished. One thing to try: use 15 minutes for the task you keep putting off.',
  'Put the hardest chapter in your first block, while your attention is fresh. One thing to try: choose that task the evening before.',
];
