import { useField } from 'formik';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow, FormCodeField, FormDateField, FormTimeField } from './FormFields';
import { Button } from '../../../../components/Button';
import { Notice } from '../../../../components/Notice';
import { Section } from '../../../../components/Section';
import { type DateRange } from '../../../../utils/dates';
import { EMPTY_SEGMENT, MAX_SEGMENT_COUNT } from '../../documentFields';
import { type Segment } from '../../flightSegments';

export function FlightFields({ trip }: { trip: DateRange }): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'form' });
  const [{ value: segments }, , { setValue: setSegments }] = useField<Segment[]>('segments');

  function renderSegment(segment: Segment, index: number): ReactNode {
    const position = index + 1;
    const prefix = `segments.${index}.`;
    const defaultDate = segment.depDate ?? (index === 0 ? trip.startDate : trip.endDate);
    const removeAction = {
      label: t('remove'),
      accessibilityLabel: t('removeFlight', { position }),
      onPress: () => setSegments(segments.filter((_, otherIndex) => otherIndex !== index)),
    };
    return (
      <Section
        key={index}
        title={t('flightTitle', { position })}
        action={segments.length > 1 ? removeAction : undefined}
      >
        <FieldRow>
          <FormCodeField prefix={prefix} name="flightNo" />
          <FormTimeField prefix={prefix} name="boardingTime" defaultTime={segment.depTime} />
        </FieldRow>
        <FieldRow>
          <FormCodeField prefix={prefix} name="depAirport" placeholder={t('airportPlaceholder')} />
          <FormCodeField prefix={prefix} name="arrAirport" placeholder={t('airportPlaceholder')} />
        </FieldRow>
        <FieldRow>
          <FormDateField prefix={prefix} name="depDate" defaultDate={defaultDate} />
          <FormTimeField prefix={prefix} name="depTime" defaultTime={segment.boardingTime} />
        </FieldRow>
        <FieldRow>
          <FormDateField prefix={prefix} name="arrDate" defaultDate={defaultDate} />
          <FormTimeField prefix={prefix} name="arrTime" defaultTime={segment.depTime} />
        </FieldRow>
      </Section>
    );
  }

  return (
    <>
      <FormCodeField name="confirmation" />
      {segments.map(renderSegment)}
      {segments.length < MAX_SEGMENT_COUNT ? (
        <Button
          variant="tonal"
          icon="add"
          isCompact
          label={t('addFlight')}
          onPress={() => setSegments([...segments, EMPTY_SEGMENT])}
        />
      ) : (
        <Notice icon="information-circle" message={t('flightLimit', { max: MAX_SEGMENT_COUNT })} />
      )}
    </>
  );
}
