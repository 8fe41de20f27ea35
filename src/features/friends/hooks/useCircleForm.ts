import { type FormikHelpers, type FormikProps, useFormik } from 'formik';
import { useCallback } from 'react';

import { useFriends } from './useFriends';
import { applyMembership, type CircleFields, circleFormSchema } from '../circleForm';

export interface CircleForm extends Pick<
  FormikProps<CircleFields>,
  'values' | 'initialValues' | 'dirty' | 'handleSubmit'
> {
  nameError: string | undefined;
  setName: (name: string) => void;
  setMembership: (friendId: string, isMember: boolean) => void;
}

/** The form state that the circle screen and the circle picker share. */
export function useCircleForm(
  initialValues: CircleFields,
  onSubmit: (fields: CircleFields, helpers: FormikHelpers<CircleFields>) => void,
): CircleForm {
  const { data: friends } = useFriends();
  const form = useFormik({
    initialValues,
    validationSchema: circleFormSchema,
    onSubmit: ({ name, memberIds }, helpers) =>
      onSubmit({ name: name.trim(), memberIds: memberIds.filter(isCurrentFriend) }, helpers),
  });
  const { setValues } = form;

  // A friendship can end while the form is open, and that member then has no row to deselect.
  function isCurrentFriend(memberId: string): boolean {
    return friends?.some((friend) => friend.id === memberId) ?? true;
  }

  const setMembership = useCallback(
    (friendId: string, isMember: boolean) =>
      setValues((values) => ({
        ...values,
        memberIds: applyMembership(values.memberIds, friendId, isMember),
      })),
    [setValues],
  );

  return {
    ...form,
    nameError: form.submitCount > 0 || form.values.name ? form.errors.name : undefined,
    setName: (name) => form.setFieldValue('name', name),
    setMembership,
  };
}
