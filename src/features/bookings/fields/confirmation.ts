import { readCode, readCodeBefore } from './codes';
import { createLazyValue } from '../createLazyValue';
import { createVocabulary, findPhrases, type PhraseMatch } from '../text/phrases';
import { createMask, type SourceText, type Span } from '../text/sourceText';

/** From the most to the least specific. */
const LABEL_RANKS = ['locator', 'confirmation', 'booking', 'order', 'bare', 'ticket'] as const;

interface ConfirmationCandidate {
  code: string;
  label: PhraseMatch<string>;
}

const getVocabulary = createLazyValue(() =>
  createVocabulary({
    ticket: `ticket|voucher number|no|id|code, voucher, ticketnummer, numéro|número|n de|do|del|
      billet|entrada|bilhete|ingresso|biglietto,
      code, código, codice, id`,
    bare: `booking, reservation, reference, ref, order, itinerary, buchung, reservierung, referenz,
      bestellung, auftrag, vorgang, bestätigung, buchungsbestätigung, reservierungsbestätigung, conferma,
      réservation,
      référence, commande, dossier, reserva, referencia, pedido, encomenda, prenotazione, riferimento, rif,
      ordine,
      pratica, folio, quote, quoting`,
    order: `agency record|booking| locator|reference|ref|confirmation,
      order|itinerary|trip|crs number|no|id|reference|ref|code, bestellnummer, auftragsnummer, vorgangsnummer,
      bestell|auftrags nr, reiseplannummer, numéro|n|no|référence de| la|votre| commande|voyage, numéro|n
      d-itinéraire,
      código|número|n|no de|do|da|del| pedido|itinerario|encomenda|compra|orden,
      codice|numero|n d|di|dell| ordine|itinerario|acquisto`,
    booking: `booking|reservation|reference|ref|res reference|ref| number|no|nr|code|id,
      booking|reservation reference|ref, buchungscode, buchungsnummer, buchungsreferenz, buchungsnr,
      reservierungsnummer, reservierungscode, reservierungsnr, referenznummer, reservationsnummer,
      buchungs|reservierungs|buchung|reservierung nr|id|nummer|code,
      référence|réf|numéro|n|no|code de| la|votre| réservation|dossier,
      réservation|dossier|reserva|prenotazione n|no|nr|numero,
      código|cód|clave|número|n|no|referencia de|da| la|tu|su|sua| reserva|reservación,
      codice|numero|n|riferimento di|della| prenotazione`,
    confirmation: `confirmation|conf number|no|nr|code|id|, bestätigungsnummer, bestätigungscode,
      bestätigungs nr|nummer, bestätigungsnr,
      numéro|n|no|code de confirmation, código|clave|número|n|no de confirmación|confirmação, confirmación,
      confirmação, codice|numero|n di conferma`,
    locator: `pnr number|no|code|, record| locator, localizador, localizador de|da reserva, localizzatore,
      filekey, check-in code|reference|referenz, código|code|codice de|para|di|pour o|el|le|il| web| check-in,
      airline booking|reservation|record code|number|locator, airline|flight|hotel booking|reservation|
      reference|ref|confirmation number|no|code|`,
    unrelated: `promo|discount|door|access|postal|post|zip|pin|dress|entry|rate|iata|tour|fare|security|lockbox code,
      tax|vat|member|customer|user id, payment|transaction|customer reference|ref|id number|no|,
      código postal, código de acceso|acesso|descuento, codice fiscale|sconto,
      code postal|promo|porte|d-accès`,
  }),
);

/** Returns every labelled booking code, the most specific label first. `claimed` spans are no codes. */
export function findConfirmationCandidates(source: SourceText, claimed: Span[]): ConfirmationCandidate[] {
  const labels = findPhrases(source.words, getVocabulary());
  const tokenMask = createMask(source, claimed);
  const rankedLabels = LABEL_RANKS.flatMap((rank) => labels.filter(({ value }) => value === rank));
  return [readCode, readCodeBefore].flatMap((read) =>
    rankedLabels.flatMap((label) => {
      const code = read(source, label, tokenMask);
      return code ? [{ code, label }] : [];
    }),
  );
}
