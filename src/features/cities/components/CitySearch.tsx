import { memo, type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type City } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { SearchField } from '../../../components/SearchField';
import { Skeleton } from '../../../components/Skeleton';
import { StatusMessage } from '../../../components/StatusMessage';
import { formatCityArea, formatCountryFlag, getIataCode } from '../cityNames';
import { useCitySearch } from '../hooks/useCitySearch';

const MAX_SUGGESTION_COUNT = 6;

interface CitySearchProps {
  knownCities: City[];
  onSelect: (city: City) => void;
}

export function CitySearch(props: CitySearchProps): ReactNode {
  const { t } = useTranslation('trips', { keyPrefix: 'city' });
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  return (
    <>
      <SearchField autoFocus label={t('search')} value={text} onChangeText={setText} />
      {query ? <SearchResults query={query} {...props} /> : <Suggestions {...props} />}
    </>
  );
}

function Suggestions({ knownCities, onSelect }: CitySearchProps): ReactNode {
  const { t } = useTranslation('trips', { keyPrefix: 'city' });
  if (knownCities.length === 0)
    return <StatusMessage icon="earth" title={t('hintTitle')} message={t('hint')} />;
  return (
    <View>
      <AppText role="heading" variant="label" color="textSecondary" style={{ paddingVertical: 8 }}>
        {t('suggestions')}
      </AppText>
      {knownCities.slice(0, MAX_SUGGESTION_COUNT).map((city) => (
        <CityRow key={city.id} city={city} onSelect={onSelect} />
      ))}
    </View>
  );
}

const SearchResults = memo(function SearchResults({
  query,
  knownCities,
  onSelect,
}: CitySearchProps & { query: string }) {
  const { t } = useTranslation('trips', { keyPrefix: 'city' });
  const { cities, isFromDevice } = useCitySearch(query, knownCities);
  if (!cities) return <Skeleton shape="row" />;
  return (
    <View>
      {isFromDevice && <Notice icon="cloud-offline-outline" message={t('offline')} />}
      {cities.length === 0 && (
        <StatusMessage icon="search" tone="neutral" title={t('noMatchTitle')} message={t('noMatch')} />
      )}
      {cities.map((city) => (
        <CityRow key={city.id} city={city} onSelect={onSelect} />
      ))}
    </View>
  );
});

const CityRow = memo(function CityRow({ city, onSelect }: { city: City; onSelect: (city: City) => void }) {
  const iataCode = getIataCode(city);
  return (
    <ListRow
      aria-label={`${city.name}, ${formatCityArea(city)}`}
      leading={<AppText variant="sheetTitle">{formatCountryFlag(city.countryCode)}</AppText>}
      title={city.name}
      subtitle={formatCityArea(city)}
      trailing={iataCode && <Badge label={iataCode} />}
      onPress={() => onSelect(city)}
    />
  );
});
