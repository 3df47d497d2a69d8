import { expect, it } from 'vitest';
import { shiftTitle } from './shift-title';

it.each([
  ['Turismo, dezembro de 2026', 3, 'pt', 'Turismo, março de 2027'],
  ['Consumer prices, December', 1, 'en', 'Consumer prices, January'],
  ['Emprego, 4.º trimestre de 2026', 3, 'pt', 'Emprego, 1.º trimestre de 2027'],
  ['Employment, 1st quarter of 2027', 6, 'en', 'Employment, 3rd quarter of 2027'],
  ['Cruises, Q4 2026', 3, 'en', 'Cruises, Q1 2027'],
  ['Cruises, Q4 2026', 1, 'en', 'Cruises, Q4 2026'],
  ['Anuário 2025', 24, 'pt', 'Anuário 2027'],
  ['Anuário 2025', 6, 'pt', 'Anuário 2025'],
  ['Contas regionais, base 2021', 12, 'pt', 'Contas regionais, base 2021'],
  ['May Day attendance', 1, 'en', 'May Day attendance'],
])('moves "%s" by %i months', (title, months, language, shifted) => {
  expect(shiftTitle(title, months, language)).toBe(shifted);
});
