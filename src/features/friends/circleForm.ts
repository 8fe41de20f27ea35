import { object, string } from 'yup';

import { type Circle } from '../../api/types';
import { i18n } from '../../i18n/i18n';
import { CONTROL_CHARACTER_PATTERN, countCharacters } from '../../utils/text';

export const MAX_NAME_LENGTH = 40;
export const MAX_MEMBER_COUNT = 50;

export type CircleFields = Pick<Circle, 'name' | 'memberIds'>;

export const EMPTY_CIRCLE: CircleFields = { name: '', memberIds: [] };

const t = i18n.getFixedT(null, 'friends', 'circle');

export const circleFormSchema = object({
  name: string()
    .ensure()
    .trim()
    .required(t('nameRequired'))
    .test(
      'length',
      t('nameTooLong', { max: MAX_NAME_LENGTH }),
      (name) => countCharacters(name) <= MAX_NAME_LENGTH,
    )
    .test('characters', t('nameControlCharacter'), (name) => !CONTROL_CHARACTER_PATTERN.test(name)),
});

export function isCircleFull({ memberIds }: CircleFields): boolean {
  return memberIds.length >= MAX_MEMBER_COUNT;
}

export function applyMembership(memberIds: string[], friendId: string, isMember: boolean): string[] {
  const otherIds = memberIds.filter((id) => id !== friendId);
  // The server sorts memberIds too, so undoing a change restores an equal list.
  return isMember ? [...otherIds, friendId].sort() : otherIds;
}
