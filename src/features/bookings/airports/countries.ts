import index from './airportIndex.generated.json';
import { createLazyValue } from '../createLazyValue';
import { createPhraseTable } from '../text/phrases';

const getCountries = createLazyValue(() =>
  index.countries.map((record) => {
    const [code = '', name = '', ...nameKeys] = record.split('|');
    return { code, name, nameKeys };
  }),
);

const getNamesByCode = createLazyValue(() => new Map(getCountries().map(({ code, name }) => [code, name])));

/** Maps a country's name, in any supported language, to its ISO 3166-1 alpha-2 code. */
export const getCountryTable = createLazyValue(() =>
  createPhraseTable(getCountries().flatMap(({ code, nameKeys }) => nameKeys.map((key) => [key, code]))),
);

/** Returns the English name for an ISO 3166-1 alpha-2 code. */
export function findCountryName(countryCode: string): string | undefined {
  return getNamesByCode().get(countryCode.toUpperCase());
}
