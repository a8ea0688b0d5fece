import AxeBuilder from '@axe-core/playwright';

// On a phone a scroll view takes no keyboard focus, a Modal has no name of its own, and a
// screen reader cannot focus the contents of a hidden view, such as an inactive tab's page.
const BROWSER_ONLY_RULES = [
  'scrollable-region-focusable',
  'aria-dialog-name',
  'aria-hidden-focus',
];

export const listSeriousViolations = async page => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();

  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
};
