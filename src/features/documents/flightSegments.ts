import { type Schemas } from '../../api/types';

export type Segment = Schemas['FlightSegment'];

/** Returns "AF 1081" for "AF1081", and any other text unchanged. */
export function formatFlightNumber(flightNo: string): string {
  return flightNo.replace(/^([A-Z]{2,3}|[A-Z]\d|\d[A-Z])(\d{1,4})$/, '$1 $2');
}

/** A segment without an arrival date is taken to arrive on its departure date. */
export function getArrivalDate(segment: Segment): string | null {
  return segment.arrDate ?? segment.depDate;
}

/** Whether the traveller flies on to a third airport on the day that `segment` arrives. */
export function isConnection(segment: Segment, nextSegment: Segment | undefined): boolean {
  return nextSegment?.depDate === getArrivalDate(segment) && nextSegment.arrAirport !== segment.depAirport;
}
