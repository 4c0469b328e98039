import {AxeBuilder} from '@axe-core/playwright';
import {expect} from './fixtures';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Scans the current screen with axe against WCAG 2.2 AA. */
export async function expectAccessible(page) {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .analyze();
  const descriptions = violations.flatMap(({id, nodes}) =>
    nodes.map(
      node => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`,
    ),
  );
  expect(descriptions, 'accessibility violations').toEqual([]);
}
