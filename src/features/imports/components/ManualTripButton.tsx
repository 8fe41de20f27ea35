import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonVariant } from '../../../components/Button';

/** Replaces the calendar import screen with the empty trip form. */
export function ManualTripButton({ variant }: { variant: ButtonVariant }): ReactNode {
  const { t } = useTranslation('calendarImport');
  const navigation = useNavigation();
  return (
    <Button
      variant={variant}
      label={t('addManually')}
      onPress={() => navigation.dispatch(StackActions.replace('AddTrip'))}
    />
  );
}
