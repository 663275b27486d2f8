import { expect, it } from 'vitest';
import { decodeText } from './decodeText';

it('decodes an empty file', () => {
  expect(decodeText(new Uint8Array())).toBe('');
});

it('decodes Windows-1252 text whose first accent follows 200 kB of ASCII', () => {
  const text = `${'Radio One\n'.repeat(25_000)}Café Musique Française`;

  expect(decodeText(Buffer.from(text, 'latin1')).slice(-22)).toBe('Café Musique Française');
});
