// Reads one {type, text, referenceDate, locale} object per line of standard input, and prints the
// booking parser's result for each as one line of JSON.

import { createInterface } from 'node:readline';

import { object, string } from 'yup';

import { parseFlightBooking, parseHotelBooking, parseReservation, parseVisa } from '../src/features/bookings';

const PARSERS = {
  flight: parseFlightBooking,
  hotel: parseHotelBooking,
  visa: parseVisa,
  reservation: parseReservation,
};

const inputSchema = object({
  type: string()
    .oneOf(Object.keys(PARSERS) as (keyof typeof PARSERS)[])
    .required(),
  text: string().defined(),
  referenceDate: string()
    .matches(/^\d{4}-\d\d-\d\d$/)
    .required(),
  locale: string().required(),
});

let lineNumber = 0;
createInterface({ input: process.stdin }).on('line', (line) => {
  lineNumber += 1;
  if (!line.trim()) return;
  try {
    const { type, text, ...options } = inputSchema.validateSync(JSON.parse(line));
    console.log(JSON.stringify(PARSERS[type](text, options)));
  } catch (error) {
    console.error(`Line ${lineNumber}: ${String(error)}`);
    process.exit(1);
  }
});
