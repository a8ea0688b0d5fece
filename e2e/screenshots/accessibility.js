import AxeBuilder from '@axe-core/playwright';

const SERIOUS_IMPACTS = ['serious', 'critical'];

// A phone's screen reader and keyboard scroll a native scroll view that has no focusable child.
const BROWSER_ONLY_RULE = 'scrollable-region-focusable';

/** By rule, a selector for the library containers that break it only in a browser. */
const EXEMPT_SELECTORS = {
  // react-native-web removes the role of a Modal that another one covers, and leaves its aria-modal.
  'aria-allowed-attr': '[aria-modal]:not([role])',
  // react-native-actions-sheet passes no label to its Modal, and a native Modal has none.
  'aria-dialog-name': '[data-testid="sheet"]',
  // On a phone, aria-hidden removes an inactive page, screen or drawer from a screen reader's focus order.
  'aria-hidden-focus':
    ':has(> [role="tabpanel"]), [role="navigation"], :has([aria-label="Open menu"])',
};

const isExempt = (page, ruleId, { target: [selector] }) =>
  ruleId in EXEMPT_SELECTORS &&
  page.evaluate(
    ([nodeSelector, exemptSelector]) =>
      document.querySelector(nodeSelector)?.matches(exemptSelector),
    [selector, EXEMPT_SELECTORS[ruleId]],
  );

export const listSeriousViolations = async page => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules([BROWSER_ONLY_RULE])
    .analyze();

  const descriptions = await Promise.all(
    violations
      .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
      .flatMap(({ id, nodes }) =>
        nodes.map(async node =>
          (await isExempt(page, id, node)) ? [] : `${id}: ${node.html}`,
        ),
      ),
  );
  return descriptions.flat();
};
