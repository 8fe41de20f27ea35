import { getLocales } from 'expo-localization';
import { object, string } from 'yup';

import { type City, type Profile } from '../../api/types';
import { createTextSchema } from '../../forms/createTextSchema';
import { getErrorCodeText } from '../../i18n/getErrorText';
import { i18n } from '../../i18n/i18n';
import { normalizePhoneNumber } from '../../utils/phoneNumbers';

const MAX_NAME_LENGTH = 50;

const t = i18n.getFixedT(null, 'profile', 'form');

export interface ProfileFormValues {
  displayName: string;
  homeCity: City | null;
  phoneNumber: string;
}

function normalizeLocalPhoneNumber(phoneNumber: string): string | null {
  return normalizePhoneNumber(phoneNumber, getLocales()[0].regionCode);
}

export const profileFormSchema = object({
  displayName: createTextSchema(MAX_NAME_LENGTH).required(t('nameRequired')),
  phoneNumber: string()
    .trim()
    .test(
      'format',
      getErrorCodeText('phone_number_invalid'),
      (text) => !text || normalizeLocalPhoneNumber(text) !== null,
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
    phoneNumber: normalizeLocalPhoneNumber(values.phoneNumber),
  };
}
