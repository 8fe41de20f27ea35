import { string, type StringSchema } from 'yup';

import { i18n } from '../i18n/i18n';
import { CONTROL_CHARACTER_PATTERN, countCharacters } from '../utils/text';

/** Returns the schema of a trimmed text that the server accepts, with at most `max` characters. */
export function createTextSchema(max: number): StringSchema<string> {
  return string()
    .ensure()
    .trim()
    .test('length', i18n.t('validation.tooLong', { max }), (text) => countCharacters(text) <= max)
    .test(
      'characters',
      i18n.t('validation.controlCharacter'),
      (text) => !CONTROL_CHARACTER_PATTERN.test(text),
    );
}
