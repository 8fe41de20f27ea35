import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FlightFields } from './FlightFields';
import { FieldRow, FormCodeField, FormDateField, FormTextField, FormTimeField } from './FormFields';
import { HotelPinField } from './HotelPinField';
import { type OwnTrip } from '../../../../api/types';
import { type DocumentType } from '../../documentTypes';

/** The inputs of a document of `type`. Empty pickers open at the dates and the city of `trip`. */
export function TypeFields({ type, trip }: { type: DocumentType; trip: OwnTrip }): ReactNode {
  switch (type) {
    case 'flight':
      return <FlightFields trip={trip} />;
    case 'hotel':
      return (
        <>
          <FormTextField name="name" />
          <FormTextField name="address" multiline style={styles.address} />
          <HotelPinField city={trip.city} />
          <FieldRow>
            <FormDateField name="checkInDate" defaultDate={trip.startDate} />
            <FormTimeField name="checkInTime" defaultTime="15:00" />
          </FieldRow>
          <FieldRow>
            <FormDateField name="checkOutDate" defaultDate={trip.endDate} />
            <FormTimeField name="checkOutTime" defaultTime="11:00" />
          </FieldRow>
          <FormCodeField name="confirmation" />
        </>
      );
    case 'visa':
      return (
        <>
          <FormTextField name="country" />
          <FieldRow>
            <FormDateField name="validFrom" defaultDate={trip.startDate} />
            <FormDateField name="validTo" defaultDate={trip.endDate} />
          </FieldRow>
          <FormCodeField name="number" />
        </>
      );
    case 'reservation':
      return (
        <>
          <FormTextField name="venue" />
          <FieldRow>
            <FormDateField name="date" defaultDate={trip.startDate} />
            <FormTimeField name="time" />
          </FieldRow>
          <FormCodeField name="confirmation" />
        </>
      );
  }
}

const styles = StyleSheet.create({ address: { minHeight: 44 } });
