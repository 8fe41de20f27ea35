import { getLocales } from 'expo-localization';
import { object, string } from 'yup';

import { type City, type Profile } from '../../api/types';
import { getErrorCodeText } from '../../i18n/getErrorText';
import { i18n } from '../../i18n/i18n';
import { normalizePhoneNumber } from '../../utils/phoneNumbers';
import { CONTROL_CHARACTER_PATTERN, countCharacters } from '../../utils/text';

const MAX_NAME_LENGTH = 50;

const t = i18n.getFixedT(null, 'profile', 'form');

export interface ProfileFormValues {
  displayName: string;
  homeCity: City | null;
  phoneNumber: string;
}

function normalizeInDeviceRegion(phoneNumber: string): string | null {
  return normalizePhoneNumber(phoneNumber, getLocales()[0].regionCode);
}

export const profileFormSchema = object({
  displayName: string()
    .ensure()
    .trim()
    .required(t('nameRequired'))
    .test(
      'length',
      t('nameTooLong', { max: MAX_NAME_LENGTH }),
      (name) => countCharacters(name) <= MAX_NAME_LENGTH,
    )
    .test('characters', t('nameControlCharacter'), (name) => !CONTROL_CHARACTER_PATTERN.test(name)),
  phoneNumber: string()
    .trim()
    .test(
      'format',
      getErrorCodeText('phone_number_invalid'),
      (text) => !text || normalizeInDeviceRegion(text) !== null,
    ),
});

export function createProfileFormValues(profile: Partial<Profile>): ProfileFormValues {
  return {
    displayName: profile.displayName ?? '',
    homeCity: profile.homeCity ?? null,
    phoneNumber: profile.phoneNumber ?? '',
  };
}

/** Converts `values`, which must satisfy `profileFormSchema`, to the API's fields. */
export function parseProfileFormValues(
  values: ProfileFormValues,
): Pick<Profile, 'displayName' | 'homeCityId' | 'phoneNumber'> {
  return {
    displayName: values.displayName.trim(),
    homeCityId: values.homeCity?.id ?? null,
    phoneNumber: normalizeInDeviceRegion(values.phoneNumber),
  };
}
