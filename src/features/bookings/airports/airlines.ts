import index from './airportIndex.generated.json';
import { createLazyValue } from '../createLazyValue';
import { splitWords } from '../text/foldText';
import { createPhraseTable, toPhraseKey } from '../text/phrases';

export interface AirlineName {
  iataCode: string;
  isShortName: boolean;
}

const COMPANY_SUFFIX =
  / (international )?(royal dutch )?(airlines?|air lines|airways|air( shuttle)?|transportes aereos|com)$/;

const getAirlines = createLazyValue(() =>
  index.airlines.map((record) => {
    const [iataCode = '', icaoCode = '', name = ''] = record.split('|');
    return { iataCode, icaoCode, name };
  }),
);

const getAirlinesByCode = createLazyValue(
  () =>
    new Map(
      getAirlines().flatMap((airline) =>
        [airline.iataCode, airline.icaoCode].filter(Boolean).map((code) => [code, airline]),
      ),
    ),
);

/** Maps `delta air lines` and the short name `delta` to the IATA code. */
export const getAirlineTable = createLazyValue(() => {
  const fullNames = getAirlines().map(
    ({ iataCode, name }) => [toPhraseKey(name), { iataCode, isShortName: false }] as const,
  );
  const shortNames = fullNames.map(
    ([key, airline]) => [key.replace(COMPANY_SUFFIX, ''), { ...airline, isShortName: true }] as const,
  );
  // The short name of GB Airways also begins a VAT number.
  return createPhraseTable<AirlineName>([...shortNames.filter(([key]) => key.length > 2), ...fullNames]);
});

/** Returns the airline whose name begins `text`, as in `Azul Linhas Aéreas`. */
export function findAirlineByPrefix(text: string): AirlineName | undefined {
  const words = splitWords(text);
  return words
    .flatMap((_, wordIndex) => getAirlineTable().get(words.slice(0, wordIndex + 1).join(' ')) ?? [])
    .at(-1);
}

/** Returns the IATA code of the airline whose IATA or ICAO code is `code`. */
export function findAirlineCode(code: string): string | undefined {
  return getAirlinesByCode().get(code)?.iataCode;
}

/** Returns `British Airways` for `BA492`, `ba 492` or `BAW492`. */
export function findAirlineName(flightNo: string): string | undefined {
  const code = /^([A-Z]{3}|[A-Z\d]{2}) ?\d/.exec(flightNo.trim().toUpperCase())?.[1];
  return getAirlinesByCode().get(code ?? '')?.name;
}
