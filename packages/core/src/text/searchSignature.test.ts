import { expect, it } from 'vitest';
import { createSearchSignature } from './searchSignature';

const SIGNATURE = createSearchSignature(['midnight', 'группа', '月亮代表我的心']);

function hasBitsOf(terms) {
  const termSignature = createSearchSignature(terms);
  return (SIGNATURE & termSignature) === termSignature;
}

it.each([[['midnight']], [['dnig']], [['упп', 'night']], [['代表我']]])(
  'has the bits of the contained terms %j',
  (terms) => {
    expect(hasBitsOf(terms)).toBe(true);
  },
);

it('lacks a bit of an unrelated word', () => {
  expect(hasBitsOf(['xylophone'])).toBe(false);
});

it('is 0 for terms shorter than a trigram', () => {
  expect(createSearchSignature(['er', 'r'])).toBe(0);
});
