import { getInitials } from './getInitials';

it.each([
  ['Night jazz radio', 'NJ'],
  ['KEXP 90.3 Seattle', 'KEXP'],
  ['-- Mom’s Radio! --', 'MR'],
  ['эхо Москвы', 'ЭМ'],
  ['中国之声', '中'],
  ['E\u0301cho', 'É'],
  ['🎷 Jazz', 'J'],
  ['***', ''],
])('abbreviates "%s" to "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
