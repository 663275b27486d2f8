import { readFileSync } from 'node:fs';
import { PRIVACY_POLICY } from './privacyPolicy';

it('shows the text that is published for the stores', () => {
  const markdown = readFileSync(require.resolve('../../../../../docs/privacy-policy.md'), 'utf8');
  const blocks = PRIVACY_POLICY.flatMap(({ title, paragraphs }) => [`## ${title}`, ...paragraphs]);

  expect(markdown.replace(/\s+/g, ' ').trim()).toBe(`# Linnet privacy policy ${blocks.join(' ')}`);
});
