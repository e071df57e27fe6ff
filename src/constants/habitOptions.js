export const HABIT_ICON_ROWS = [
  ['🌱', '📚', '🎓', '✍️', '💻', '🧠', '🗣️'],
  ['🏋️', '🏃', '🚴', '🧘', '💧', '🥗', '😴'],
  ['🎨', '🎸', '🧹', '💊', '💰', '📵', '❤️'],
];

/** Suggestions for a first habit, by localization key. */
export const HABIT_STARTERS = {
  study: { icon: '🎓', color: 'amber' },
  reading: { icon: '📚', color: 'green' },
  workout: { icon: '🏋️', color: 'sky' },
  meditation: { icon: '🧘', color: 'violet' },
};

export const DEFAULT_REMINDER_TIME = '09:00';
