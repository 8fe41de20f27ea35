import { object } from 'yup';

import { type Circle } from '../../api/types';
import { createTextSchema } from '../../forms/createTextSchema';
import { i18n } from '../../i18n/i18n';

export const MAX_NAME_LENGTH = 40;
export const MAX_MEMBER_COUNT = 50;

export type CircleFields = Pick<Circle, 'name' | 'memberIds'>;

export const EMPTY_CIRCLE: CircleFields = { name: '', memberIds: [] };

const t = i18n.getFixedT(null, 'friends', 'circle');

export const circleFormSchema = object({
  name: createTextSchema(MAX_NAME_LENGTH).required(t('nameRequired')),
});

export function isCircleFull({ memberIds }: CircleFields): boolean {
  return memberIds.length >= MAX_MEMBER_COUNT;
}

export function applyMembership(memberIds: string[], friendId: string, isMember: boolean): string[] {
  const otherIds = memberIds.filter((id) => id !== friendId);
  // The server sorts memberIds too, so undoing a change restores an equal list.
  return isMember ? [...otherIds, friendId].sort() : otherIds;
}
