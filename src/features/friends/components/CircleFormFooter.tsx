import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { isCircleFull, MAX_MEMBER_COUNT } from '../circleForm';
import { type CircleForm } from '../hooks/useCircleForm';

// With less height above the keyboard, the footer would leave no room for search results.
const MIN_AVAILABLE_HEIGHT = 380;

export interface CircleFormFooterProps {
  form: CircleForm;
  submitLabel: string;
  isSaving: boolean;
}

/** The member limit notice and the submit button. */
export function CircleFormFooter({ form, submitLabel, isSaving }: CircleFormFooterProps): ReactNode {
  const { t } = useTranslation('friends');
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => state.height);
  if (keyboardHeight > 0 && windowHeight - keyboardHeight < MIN_AVAILABLE_HEIGHT) return null;
  return (
    <>
      {isCircleFull(form.values) && (
        <Notice
          icon="information-circle-outline"
          message={t('circle.memberLimit', { max: MAX_MEMBER_COUNT })}
        />
      )}
      <Button label={submitLabel} isLoading={isSaving} onPress={form.handleSubmit} />
    </>
  );
}
