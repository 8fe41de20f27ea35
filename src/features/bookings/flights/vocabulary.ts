import { createLazyValue } from '../createLazyValue';
import { createVocabulary } from '../text/phrases';
import { UNRELATED_LABELS } from '../tokens/roles';

export type TimeRole = 'departure' | 'arrival' | 'boarding' | 'deadline' | 'duration';
export type LocationRole = 'origin' | 'destination' | 'connection' | 'caption';

const DEPARTURE_LABELS = `departure, departures, depart, departs, departing, dep, std, etd, leave, leaves,
  leaving, take off, takeoff, abflug, abflugzeit, décollage, salida, sale, sai, parte, partida, saída,
  partenza`;
const ARRIVAL_LABELS = `arrival, arrivals, arrive, arrives, arriving, arr, sta, eta, landing, lands,
  reaches, ankunft, ankunftszeit, landung, arrivée, atterrissage, llegada, llega, chega, arriva, chegada,
  arrivo`;

/** Matches the text before the name or flight number of the airline that operates a codeshare. */
export const OPERATING_CARRIER =
  /\b(operated (by|as)|durchgefuhrt (von|durch)|(opere|effectue) par|operado (por|pela)|operato da|codeshare)\b[^\d]*$/;

export const getTimeVocabulary = createLazyValue(() =>
  createVocabulary<TimeRole | 'unrelated'>({
    departure: DEPARTURE_LABELS,
    arrival: ARRIVAL_LABELS,
    boarding:
      'boarding, boards, board, einstieg, einsteigen, einsteigezeit, boardingzeit, embarquement, embarque, abordaje, imbarco',
    deadline: `boarding|gate|gates|door|doors|check-in|bag-drop closes|close|closing|closure|ends|opens,
      last|latest| check in, bag drop, gate by, meldeschluss, annahmeschluss, gate schließt, enregistrement,
      fin|fermeture de-l|d|de-la embarquement|porte, facturación, cierre de|del puerta|puertas|embarque,
      fim|fecho|encerramento do|da embarque|porta, chiusura del| gate|imbarco,
      gate|imbarco|porte|puerta|porta|portão|embarque chiude|ferme|cierra|encerra|termina, hle, heure limite,
      convocation, convocazione, presentación`,
    duration: `duration, flight|travel|flying|journey|connection|elapsed time, layover, stopover, dauer,
      flugdauer, flugzeit, reisezeit, durée, duración, duração, durata`,
    unrelated: `${UNRELATED_LABELS}, issue, émission, emisión, emissão, emissione, nvb, nva,
      not valid before|after, valid until, fecha de la| reserva, data da|de reserva, data di|della|
      prenotazione`,
  }),
);

export const getLocationVocabulary = createLazyValue(() =>
  createVocabulary<LocationRole>({
    origin: `${DEPARTURE_LABELS}, from, origin, von, ab, de, desde, origen, origem, da`,
    destination: `${ARRIVAL_LABELS}, arrive|arrives|arriving|arrival|landing|lands|ankunft in|at, to,
      chega em, llega a, destination, nach, an, ziel, a, vers, destino, para, per`,
    connection: `via, stop|stops|stopover|layover|transfer|connection|change|change-planes in|at, layover,
      1 stop, über, umstieg|umsteigen|zwischenstopp|aufenthalt in,
      escale|correspondance|escala|conexión|conexão|scalo a|en|em`,
    caption: `flight, terminal, gate, seat, date, time, class, pnr, pin, ltd, non stop, seq, row, adt, mrs,
      vat, tax, fee, nvb, nva, price, page, outbound, inbound, return, direct, nonstop, economy, business,
      confirmed, boarding, at, on, flug, hinflug, rückflug, am, um, vol, aller, retour, le, vuelo, ida,
      vuelta, el, voo, volta, sua, seu,
      volo, andata, ritorno, ore, alle, il`,
  }),
);

/** Words that tell an air ticket from another document that names two cities and a time. */
export const getTransportVocabulary = createLazyValue(() =>
  createVocabulary({
    air: `flight, flights, airline, airlines, airways, air, boarding pass, nonstop, fly, flug, flüge,
      hinflug, rückflug, abflug, bordkarte, vol, vols, vuelo, vuelos, voo, voos, volo, voli`,
    ground: `train, trains, rail, railway, railcard, eurostar, amtrak, platform, coach, carriage, station,
      bus, flixbus, ferry, parking, car park|rental|hire, vehicle, pick up, pickup, drop off, driver, zug,
      gleis, wagen, hbf, bahn, fahrkarte, tgv, sncf, gare, voiture, tren, renfe, coche, autobús, comboio,
      carruagem, ônibus, treno, trenitalia, carrozza, binario`,
  }),
);
