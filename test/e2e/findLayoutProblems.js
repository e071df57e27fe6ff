/** Runs in the page. Lists small targets, clipped text and content hidden by the tab bar. */
function findLayoutProblems() {
  const MIN_TARGET_SIZE = 43.5;
  const CONTROL_ROLES = [
    'button',
    'tab',
    'radio',
    'checkbox',
    'switch',
    'link',
    'slider',
  ];
  const root =
    document.querySelector('[role=dialog]') ?? document.getElementById('app');
  const listVisible = selector =>
    [...root.querySelectorAll(selector)].filter(
      element =>
        element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );
  const problems = [];
  const addProblem = (kind, element) =>
    problems.push(
      `${kind}: ${element.ariaLabel ?? element.textContent.slice(0, 60)}`,
    );

  for (const control of listVisible(
    CONTROL_ROLES.map(role => `[role=${role}]`).join(),
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < MIN_TARGET_SIZE) {
      addProblem('small target', control);
    }
  }

  const scrollViews = listVisible('div').filter(
    element => getComputedStyle(element).overflowY === 'auto',
  );
  scrollViews.forEach(
    scrollView => (scrollView.scrollTop = scrollView.scrollHeight),
  );
  const [tabBar] = listVisible('[role=tablist]');
  for (const text of listVisible('[dir=auto]:not(input)')) {
    const { left, right, bottom } = text.getBoundingClientRect();
    const hasEllipsis = getComputedStyle(text).textOverflow === 'ellipsis';
    if (
      left < 0 ||
      right > window.innerWidth ||
      (!hasEllipsis && text.scrollWidth > text.clientWidth + 1)
    ) {
      addProblem('clipped text', text);
    }
    if (
      tabBar &&
      !tabBar.contains(text) &&
      bottom > tabBar.getBoundingClientRect().top
    ) {
      addProblem('under the tab bar', text);
    }
  }
  scrollViews.forEach(scrollView => (scrollView.scrollTop = 0));
  return problems;
}

module.exports = { findLayoutProblems };
