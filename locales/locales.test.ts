import { createTranslator } from './createTranslator';
import { formatDate } from './dateFormats';
import { en } from './en';
import { ms } from './ms';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, message]) =>
    typeof message === 'string'
      ? [[prefix + key, message]]
      : flattenMessages(message, `${prefix}${key}.`),
  );
}

/** Malay has no plural forms, so a singular may differ from the English in using `count`. */
function listPlaceholdersByKey(messages) {
  const entries = flattenMessages(messages).map(([key, message]) => {
    const placeholders = (message.match(/\{\{.+?\}\}/g) ?? []).filter(
      (name) => !(key.endsWith('_one') && name === '{{count}}'),
    );
    return [key, [...new Set(placeholders)].sort()];
  });
  return Object.fromEntries(entries);
}

test('Malay has every English message, with the same placeholders', () => {
  expect(listPlaceholdersByKey(ms)).toEqual(listPlaceholdersByKey(en));
});

test('no sentence is left in English in the Malay messages', () => {
  const englishMessages = new Set(flattenMessages(en).map(([, message]) => message));
  const isSentence = (message) =>
    /[a-z]{3,} [a-z]{2,} [a-z]{2,}/.test(message.replace(/\{\{.+?\}\}/g, ''));
  expect(
    flattenMessages(ms).filter(
      ([, message]) => isSentence(message) && englishMessages.has(message),
    ),
  ).toEqual([]);
});

test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  jest.replaceProperty(globalThis, 'Intl', {});
  const { t } = createTranslator({ en: { translation: en } }, 'en');

  const texts = [0, 1, 2].map((count) => t('cart.itemCount', { count }));

  jest.restoreAllMocks();
  expect(texts).toEqual(['0 items', '1 item', '2 items']);
});

test.each([
  ['en', '1 Mar 2027, 12:05 am'],
  ['ms', '1 Mac 2027, 12:05 am'],
])('an instant is formatted in Malaysian time in %s', (language, expectedText) => {
  expect(formatDate(new Date('2027-02-28T16:05:00Z'), 'dateTime', language)).toBe(expectedText);
});
