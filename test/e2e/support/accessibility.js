import {AxeBuilder} from '@axe-core/playwright';
import {TOUCH_TARGET} from '../../../src/theme/tokens';
import {expect} from './fixtures';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const CONTROL_ROLES = ['button', 'link', 'radio', 'slider', 'switch', 'tab'];
const CONTROL_SELECTOR = CONTROL_ROLES.map(role => `[role=${role}]`)
  .concat('input')
  .join();

// react-native-web removes the role of a covered sheet, but not its aria-modal.
const COVERED_SHEET_SELECTOR = '[aria-modal]:not([role])';

async function findAxeViolations(page) {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .exclude(COVERED_SHEET_SELECTOR)
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(
      node => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`,
    ),
  );
}

/** Sizes are measured before transforms, which an animation may still change. */
function findSmallTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({visible: true})
    .evaluateAll(
      (controls, minSize) =>
        controls
          // A snackbar may time out after the locator has matched it.
          .filter(control => control.isConnected)
          .filter(
            ({offsetWidth, offsetHeight}) =>
              Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map(
            ({ariaLabel, textContent, offsetWidth, offsetHeight}) =>
              `${ariaLabel ?? textContent}: ${offsetWidth} x ${offsetHeight}`,
          ),
      TOUCH_TARGET,
    );
}

/** Checks the current screen against WCAG 2.2 AA and the minimum touch target. */
export async function expectAccessible(page) {
  expect(await findAxeViolations(page), 'axe violations').toEqual([]);
  expect(await findSmallTargets(page), 'small touch targets').toEqual([]);
}
