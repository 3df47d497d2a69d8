import { CODE_PATTERN } from '@miradouro/domain/api/fields';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { timeShower } from './clock';
import { datedCode } from './dated-code';
import { listOf, localTimeField, requiredText, wholeNumberField } from './fields';
import { refuseField, runForm } from './form-action';
import { chooseLanguage } from './language';
import { mailtoLink } from './mailto';

describe('a form', () => {
  const schema = z.object({
    title: requiredText(5),
    count: wholeNumberField,
    at: localTimeField,
    ids: listOf(requiredText()),
  });
  const VALID = 'title=+a%0D%0Ab%00&count=2&at=2030-01-02T11:00';

  function send(fields, work = async (input) => ({ input }), language = 'en') {
    const form = new FormData();
    for (const [name, value] of new URLSearchParams(fields)) form.append(name, value);
    return runForm(form, schema, language, work);
  }

  it.each([
    ['', []],
    ['&ids=a', ['a']],
    ['&ids=a&ids=b', ['a', 'b']],
  ])('tidies text and reads the list in "%s"', async (list, ids) => {
    expect((await send(VALID + list)).input).toEqual({
      title: 'a\nb',
      count: 2,
      at: '2030-01-02T11:00',
      ids,
    });
  });

  it('names each fault beside its field, in the reader’s language', async () => {
    expect((await send('title=too+long&count=1.5&at=2030-01-02')).fields).toEqual({
      title: 'Use at most 5 characters.',
      count: 'Type a whole number.',
      at: 'Give both a day and a time.',
    });
    expect((await send('title=+&count=&at=', undefined, 'pt')).fields).toEqual({
      title: 'Preencha este campo.',
      count: 'Preencha este campo.',
      at: 'Indique o dia e a hora.',
    });
  });

  it('shows a refusal beside its field, or above the buttons when the form lacks that field', async () => {
    const refusing = (field) =>
      send(VALID, async () => refuseField(field, { en: 'Taken.', pt: 'Em uso.' }));
    expect((await refusing('title')).fields).toEqual({ title: 'Taken.' });
    expect((await refusing('code')).messages).toEqual(['Taken.']);
  });

  it('keeps an unexpected error’s words to the server', async () => {
    const result = await send(VALID, () => Promise.reject(new Error('row (gdp, 812440)')));
    expect(result.cause).toBe('fault');
    expect(JSON.stringify(result)).not.toContain('812440');
  });
});

it.each([
  [undefined, null, 'pt'],
  [undefined, 'de-DE,de;q=0.9', 'pt'],
  [undefined, 'fr, en-GB;q=0.8,pt;q=0.5', 'en'],
  ['pt', 'en-GB', 'pt'],
  ['klingon', 'en', 'en'],
])('speaks to someone who chose %s, with a browser in %s, in %s', (chosen, browser, language) => {
  expect(chooseLanguage(chosen, browser)).toBe(language);
});

it('shows times in the authority’s zone, summer time included', () => {
  const showTime = timeShower('Atlantic/Azores', 'pt');
  expect(showTime('2030-01-01T00:30:00Z')).toBe('31 dez 2029, 23:30');
  expect(showTime('2030-07-01T11:00:00Z', 'input')).toBe('2030-07-01T11:00');
});

it('makes a valid code from any title', () => {
  expect(datedCode('Preços no consumidor, 1.º T', '2030-01-02T11:00')).toBe(
    'precos-no-consumidor-1-t-2030-01-02',
  );
  const titles = fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' });
  fc.assert(
    fc.property(titles, (title) => CODE_PATTERN.test(datedCode(title, '2030-01-02T11:00'))),
  );
});

it('lets no text add a recipient or a header to a mailto link', () => {
  const link = new URL(
    mailtoLink('ana+x?cc=b@example.org', 'R-1\r\nBcc: c@example.org&cc=d', 'Olá\n100% & #1'),
  );
  expect(link.pathname).toBe('ana%2Bx%3Fcc%3Db@example.org');
  expect([...link.searchParams]).toEqual([
    ['subject', 'R-1 Bcc: c@example.org&cc=d'],
    ['body', 'Olá\r\n100% & #1'],
  ]);
});
