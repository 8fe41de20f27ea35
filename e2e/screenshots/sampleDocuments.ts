import { getFutureDate } from '../support/dates';

const START_DATE = getFutureDate(8);
const END_DATE = getFutureDate(11);
const LONG_CODE = 'CONF-2031-00048219305577-ABCDEFGHIJKLMNOP';

const OUTBOUND_FLIGHT = {
  flightNo: 'AF1081',
  depAirport: 'LHR',
  arrAirport: 'CDG',
  depDate: START_DATE,
  depTime: '07:35',
  arrDate: START_DATE,
  arrTime: '09:50',
  boardingTime: '06:55',
};
const HOTEL_STAY = {
  checkInDate: START_DATE,
  checkInTime: '15:00',
  checkOutDate: END_DATE,
  checkOutTime: '11:00',
};
const VISA_VALIDITY = { validFrom: getFutureDate(1), validTo: getFutureDate(180) };

/** Each set has one document of each type. */
export const DOCUMENT_SETS = {
  ordinary: [
    { type: 'flight', fields: { confirmation: 'X7K2QP', segments: [OUTBOUND_FLIGHT] } },
    {
      type: 'hotel',
      fields: {
        ...HOTEL_STAY,
        name: 'Hôtel des Tilleuls',
        address: '14 Rue de Bretagne, 75003 Paris',
        lat: 48.8623,
        lng: 2.3637,
        confirmation: '4821 930 557',
      },
    },
    { type: 'visa', fields: { ...VISA_VALIDITY, country: 'France', number: 'FRA604218375' } },
    {
      type: 'reservation',
      fields: { venue: 'Bistrot des Glycines', date: END_DATE, time: '20:00', confirmation: 'R-5521' },
    },
  ],
  sparse: [
    { type: 'flight', fields: { segments: [{ arrAirport: 'CDG', depTime: '07:35' }] } },
    { type: 'hotel', fields: { checkInDate: START_DATE } },
    { type: 'visa', fields: {} },
    { type: 'reservation', fields: { venue: 'Orangerie' } },
  ],
  extreme: [
    {
      type: 'flight',
      fields: {
        confirmation: LONG_CODE,
        segments: [
          {
            ...OUTBOUND_FLIGHT,
            flightNo: 'LX9019',
            depAirport: 'SGN',
            arrAirport: 'ZRH',
            depDate: getFutureDate(7),
          },
          { ...OUTBOUND_FLIGHT, depAirport: 'Zürich Kloten', arrAirport: 'Paris Charles de Gaulle' },
          { flightNo: 'U28191', depAirport: 'ORY', arrAirport: 'LIS', depDate: getFutureDate(60) },
        ],
      },
    },
    {
      type: 'hotel',
      fields: {
        ...HOTEL_STAY,
        name: 'Grand Hôtel des Voyageurs et de la Gare de Saint-Germain-des-Prés 東京別館',
        address: 'Bâtiment C, escalier 4, 127 bis Boulevard du Maréchal de Lattre de Tassigny\n75116 Paris',
        confirmation: LONG_CODE,
      },
    },
    {
      type: 'visa',
      fields: { ...VISA_VALIDITY, country: 'Saint Vincent and the Grenadines', number: LONG_CODE },
    },
    {
      type: 'reservation',
      fields: { venue: 'Ресторан «Константинопольский»', time: '20:00', confirmation: LONG_CODE },
    },
  ],
} as const;
