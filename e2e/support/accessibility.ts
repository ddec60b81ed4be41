import AxeBuilder from '@axe-core/playwright';
import type { Phone } from './Phone';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

/** Runs axe on the current screen, and returns one line for each element that breaks a WCAG rule. */
export async function listAccessibilityViolations({ page }: Phone): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}
