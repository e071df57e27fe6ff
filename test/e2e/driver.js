const PAGE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/London',
};

const MINUTE = 60000;

/** Drives the preview by role and name. The page's clock starts on a Thursday at 10:00. */
function createDriver(page) {
  const findControl = (name, role = 'button') =>
    page.getByRole(role, { name, exact: true });
  return {
    page,
    countdown: page.getByRole('timer'),
    findControl,
    findText: text =>
      page.getByText(text, { exact: true }).filter({ visible: true }),
    tapControl: (name, role) => findControl(name, role).click(),
    openTab: name => findControl(name, 'tab').click(),
    async openApp(query = '', time = '2027-01-07T10:00:00Z') {
      await page.addInitScript(startMs => {
        // Keeps one offset across reloads, so that a restart never sets the clock back.
        const getRealNow = Date.now;
        sessionStorage.clockOffsetMs ??= startMs - getRealNow();
        const offsetMs = Number(sessionStorage.clockOffsetMs);
        Date.now = () => getRealNow() + offsetMs;
      }, Date.parse(time));
      await page.goto(`/${query}`);
    },
    async addHabit(name) {
      await findControl('Add habit').click();
      await findControl('Name', 'textbox').fill(name);
      await findControl('Save').click();
    },
    async pickBackupFile(filePath) {
      const chooser = page.waitForEvent('filechooser');
      await findControl('Restore from a file').click();
      await (await chooser).setFiles(filePath);
    },
    /** Locks the screen, lets the time pass, and unlocks it. */
    lockForMinutes: minutes =>
      page.evaluate(durationMs => {
        const { appState, clock, notifier } = window.standIns;
        appState.setLocked(true);
        clock.moveBy(durationMs);
        notifier.deliverDue();
        appState.setLocked(false);
      }, minutes * MINUTE),
    getStandInState: name =>
      page.evaluate(key => window.standIns[key].state.getState(), name),
    setStandInState: (name, fields) =>
      page.evaluate(
        ([key, value]) => window.standIns[key].state.setState(value),
        [name, fields],
      ),
  };
}

module.exports = { createDriver, PAGE_OPTIONS };
