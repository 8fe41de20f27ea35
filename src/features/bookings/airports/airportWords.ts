import { splitWords } from '../text/foldText';

/** Words that any airport's name may contain, and that therefore identify none. */
export const AIRPORT_TYPE_WORDS = new Set(
  splitWords(`airport airfield airstrip aerodrome apt arpt international intl int regional municipal metropolitan
    flughafen flugplatz internationaler aéroport aeropuerto aeroporto aeródromo internacional internazionale
    aireportua lufthavn flygplats bandar udara internasional havalimanı`),
);

export const NAME_PARTICLES = new Set(splitWords('d da das de del dell della di do dos du of the am'));

/** The generated index stores the end of an airport's name as an index into this list, to stay small. */
export const AIRPORT_NAME_SUFFIXES = [' International Airport', ' Airport', ''];
