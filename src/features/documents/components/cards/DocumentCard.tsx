import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardFrame, CardHeader } from './CardFrame';
import { CopyableValue, ValueTiles } from './CardValues';
import { FlightCard } from './FlightCard';
import { HotelMap } from './HotelMap';
import { type City, type TripDocument } from '../../../../api/types';
import { formatDate, formatDay, formatTime } from '../../../../utils/dateFormats';
import { joinDetails } from '../../../../utils/text';
import { type DocumentOf } from '../../documentTypes';

interface DocumentCardProps {
  document: TripDocument;
  /** The trip's destination. */
  city: City;
}

export const DocumentCard = memo(function DocumentCard({ document, city }: DocumentCardProps): ReactNode {
  switch (document.type) {
    case 'flight':
      return <FlightCard document={document} />;
    case 'hotel':
      return <HotelCard document={document} city={city} />;
    case 'visa':
      return <VisaCard document={document} />;
    case 'reservation':
      return <ReservationCard document={document} />;
  }
});

function formatTimeAndDay(time: string | null, date: string | null): (string | null)[] {
  return [time && formatTime(time), date && formatDay(date)];
}

function HotelCard({ document, city }: { document: DocumentOf<'hotel'>; city: City }): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'card' });
  const { fields } = document;
  const tiles = [
    { label: t('checkIn'), lines: formatTimeAndDay(fields.checkInTime, fields.checkInDate) },
    { label: t('checkOut'), lines: formatTimeAndDay(fields.checkOutTime, fields.checkOutDate) },
  ];
  return (
    <CardFrame document={document}>
      <CardHeader document={document} subtitle={fields.address} />
      <HotelMap fields={fields} city={city} />
      <ValueTiles tone="violet" tiles={tiles} />
      <CopyableValue label={t('confirmation')} value={fields.confirmation} />
    </CardFrame>
  );
}

function VisaCard({ document }: { document: DocumentOf<'visa'> }): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'card' });
  const tiles = (['validFrom', 'validTo'] as const).map((name) => {
    const date = document.fields[name];
    return { label: t(name), lines: [date && formatDate(date, 'dayMonthYear')] };
  });
  return (
    <CardFrame document={document}>
      <CardHeader document={document} />
      <ValueTiles tone="success" tiles={tiles} />
      <CopyableValue label={t('visaNumber')} value={document.fields.number} />
    </CardFrame>
  );
}

function ReservationCard({ document }: { document: DocumentOf<'reservation'> }): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'card' });
  const { date, time, confirmation } = document.fields;
  return (
    <CardFrame document={document}>
      <CardHeader
        document={document}
        subtitle={joinDetails(date && formatDay(date), time && formatTime(time))}
      />
      <CopyableValue label={t('confirmation')} value={confirmation} />
    </CardFrame>
  );
}
