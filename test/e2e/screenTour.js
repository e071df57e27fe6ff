const LONG_HABIT_NAME = 'Read twenty pages of organic chemistry!!';
const LONG_TAG_NAME = 'Internationalisierungsprojekte';

/** Taps each control in turn. A step is a button name, or `[name, role]`. */
async function tapControls(app, ...steps) {
  for (const step of steps) {
    await app.tapControl(...[step].flat());
  }
}

/** Each tour visits screens and sheets, and calls `inspect(name)` on each. */
const TOURS = {
  async emptyApp(app, inspect) {
    await app.openApp();
    await inspect('timer');
    await app.tapControl(/^Sound/);
    await inspect('sound sheet');
    await tapControls(app, 'Close', ['Habits', 'tab']);
    await inspect('empty habits');
    await tapControls(app, 'Add habit', 'Save');
    await inspect('editor with an error');
    await tapControls(app, 'Back', ['Stats', 'tab']);
    await inspect('empty stats');
    await app.tapControl(/^Session log/);
    await inspect('empty log');
    await tapControls(app, 'Back', 'Export CSV');
    await app.findControl('Subscribe').waitFor();
    await inspect('paywall');
    await app.setStandInState('coach', { behavior: 503 });
    await tapControls(
      app,
      'Close',
      ['Insights', 'tab'],
      "Get today's insight",
      'Send totals',
    );
    await app.page.getByRole('alert').waitFor();
    await inspect('failed insight');
    await app.setStandInState('coach', { delayMs: 600000 });
    await app.tapControl("Get today's insight");
    await inspect('waiting insight');
    await tapControls(app, 'Settings', /^Tags/);
    await inspect('empty tags');
  },

  async newHabitAndFailures(app, inspect) {
    await app.openApp('?network=offline');
    await app.page.evaluate(() => localStorage.setItem('ripen:tags', '{'));
    await app.page.reload();
    await app.page.getByRole('dialog').waitFor();
    await inspect('unreadable data sheet');
    await tapControls(app, 'OK', ['Habits', 'tab']);
    await app.addHabit(LONG_HABIT_NAME);
    await app.tapControl(/^Read twenty/);
    await inspect('new habit detail');
    await app.tapControl('Year', 'radio');
    await app.findControl('Try again').waitFor();
    await inspect('offline paywall');
    await tapControls(app, 'Close', 'Edit habit', 'Delete habit');
    await inspect('delete habit sheet');
    await tapControls(app, 'Delete', 'Settings');
    await app.pickBackupFile('package.json');
    await app.page.getByRole('dialog').waitFor();
    await inspect('refused backup sheet');
  },

  async timerAndStats(app, inspect) {
    await app.openApp('?history=demo&plan=pro');
    await app.setStandInState('notifier', { permission: 'denied' });
    await app.tapControl(/^Tag:/);
    await app.findControl('Name', 'textbox').fill(LONG_TAG_NAME);
    await inspect('tag sheet');
    await tapControls(app, 'Add tag', 'Start');
    await app.lockForMinutes(7);
    await inspect('running timer');
    await app.lockForMinutes(20);
    await inspect('offered break');
    await tapControls(app, ['Stats', 'tab'], ['30 days', 'radio']);
    await inspect('stats');
    await app.tapControl(/^Session log/);
    await inspect('log');
    await app.tapControl(new RegExp(`^${LONG_TAG_NAME}`));
    await inspect('block sheet');
    await tapControls(app, 'Close', 'Add block', 'Save');
    await inspect('add block with an error');
  },

  async habitsAndInsights(app, inspect) {
    await app.openApp('?history=year&plan=pro');
    await tapControls(
      app,
      ['Habits', 'tab'],
      /^Journal/,
      'Edit habit',
      'Archive habit',
      /^Workout/,
      'Edit habit',
    );
    await app.findControl('Name', 'textbox').fill(LONG_HABIT_NAME);
    await inspect('editor');
    await tapControls(app, ['Thursday', 'checkbox'], 'Save', [
      '30 days',
      'radio',
    ]);
    await inspect('detail');
    await app.tapControl('Year', 'radio');
    await inspect('year');
    await app.tapControl(/^March 2026/);
    await inspect('month sheet');
    await tapControls(app, 'Close', 'Back');
    await inspect('habits');
    await app.tapControl('Reorder habits');
    await inspect('reorder');
    await tapControls(app, 'Back', ['Insights', 'tab'], "Get today's insight");
    await inspect('payload sheet');
    await app.tapControl('Send totals');
    await app.findText(/^Written by AI/).waitFor();
    await inspect('insights');
  },

  async settings(app, inspect) {
    await app.openApp('?history=demo&plan=trial');
    await app.tapControl('Settings');
    await inspect('settings');
    await app.tapControl(/^Long break after/);
    await inspect('choice sheet');
    await tapControls(app, 'Close', /^Tags/);
    await inspect('tags');
    await app.tapControl(/^Client site/);
    await inspect('tag editor');
    await tapControls(app, 'Back', 'Back', /^Manage subscription/);
    await inspect('active plan');
    await tapControls(app, 'Close', /^What stays/);
    await inspect('privacy');
    await tapControls(app, 'Back', 'Licences');
    await inspect('licences');
    await tapControls(app, 'Back', 'Delete all data');
    await inspect('delete sheet');
    await app.tapControl('Close');
    await app.pickBackupFile('test/fixtures/format-1/backup.json');
    await app.page.getByRole('dialog').waitFor();
    await inspect('restore sheet');
  },
};

module.exports = { TOURS };
