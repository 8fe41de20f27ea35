import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftReview } from './DraftReview';
import { type OwnTrip } from '../../../api/types';
import { Button } from '../../../components/Button';
import { Group } from '../../../components/Group';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { SwitchRow } from '../../../components/SwitchRow';
import { i18n } from '../../../i18n/i18n';
import { formatDate } from '../../../utils/dateFormats';
import { joinDetails } from '../../../utils/text';
import { type FlightBooking, parseFlightBooking } from '../../bookings';
import { OriginalPreview } from '../../documents/components/files/OriginalPreview';
import { createFlightContent, getAirportCodes, getParseOptions } from '../../documents/extractContent';
import { useDocumentMutations } from '../../documents/hooks/useDocumentMutations';
import { type ReadFile } from '../../documents/hooks/useFileReading';
import { createBookingDrafts } from '../bookingDrafts';

const MAX_LISTED_FLIGHT_COUNT = 4;

function formatFlights({ segments }: FlightBooking): string {
  const lines = segments.slice(0, MAX_LISTED_FLIGHT_COUNT).map((segment) => {
    const { depAirport, arrAirport } = getAirportCodes(segment);
    return joinDetails(
      `${depAirport} → ${arrAirport}`,
      segment.depDate && formatDate(segment.depDate, 'dayMonth'),
    );
  });
  const count = segments.length - lines.length;
  if (count > 0) lines.push(i18n.t('moreFlights', { ns: 'bookingImport', count }));
  return lines.join('\n');
}

/** `file` is absent for pasted text. */
interface BookingReviewProps extends Partial<ReadFile> {
  onReset: () => void;
}

/** Shows the trips of a flight booking for review, each below the original that it came from. */
export function BookingReview({ file, text, failure, onReset }: BookingReviewProps): ReactNode {
  const { t } = useTranslation('bookingImport');
  const { createDocument } = useDocumentMutations();
  const [booking] = useState(() => (text ? parseFlightBooking(text, getParseOptions()) : null));
  const [isFileKept, setIsFileKept] = useState(true);

  async function saveFlightDocument(trip: OwnTrip): Promise<void> {
    if (!file || !booking || !isFileKept) return;
    const content = createFlightContent(booking);
    await createDocument({ tripId: trip.id, content, file, extracted: content });
  }

  function renderOriginal(title: string, caption: string, action: ReactNode): ReactNode {
    if (file) {
      return (
        <OriginalPreview file={file} title={title} caption={caption}>
          {action}
        </OriginalPreview>
      );
    }
    return (
      <Group>
        <ListRow leading={<IconTile icon="mail" />} title={title} subtitle={caption} />
        {action}
      </Group>
    );
  }

  function renderHeader(index: number): ReactNode {
    const isSkipped = text === null && !failure;
    if (file && isSkipped) return <OriginalPreview file={file} />;
    if (!booking) {
      const retryButton = <Button variant="text" icon="refresh" label={t('tryAnother')} onPress={onReset} />;
      return renderOriginal(t('notFound'), failure ?? t('notFoundHint'), retryButton);
    }
    const stay = booking.stays[index];
    const keepSwitch = file && (
      <SwitchRow
        title={t('keepFile')}
        subtitle={t('keepFileHint')}
        isOn={isFileKept}
        onChange={setIsFileKept}
      />
    );
    return (
      <>
        {renderOriginal(t('found', { count: booking.segments.length }), formatFlights(booking), keepSwitch)}
        {!stay?.endDate && (
          <Notice tone="info" icon="information-circle" message={t(stay ? 'oneWay' : 'noDate')} />
        )}
      </>
    );
  }

  return (
    <DraftReview
      drafts={createBookingDrafts(booking)}
      renderHeader={renderHeader}
      onTripCreated={saveFlightDocument}
    />
  );
}
