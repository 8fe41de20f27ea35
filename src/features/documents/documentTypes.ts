import { type TripDocument } from '../../api/types';
import { type IconName } from '../../components/Icon';
import { type Tone } from '../../theme/tones';

export type DocumentType = TripDocument['type'];
export type DocumentOf<Type extends DocumentType> = Extract<TripDocument, { type: Type }>;

/** A document's type with the fields of that type. */
export type DocumentContent = {
  [Type in DocumentType]: Pick<DocumentOf<Type>, 'type' | 'fields'>;
}[DocumentType];

/** In display order. */
export const DOCUMENT_TYPES: DocumentType[] = ['flight', 'hotel', 'visa', 'reservation'];

export const TYPE_ICONS: Record<DocumentType, { icon: IconName; tone: Tone }> = {
  flight: { icon: 'airplane', tone: 'info' },
  hotel: { icon: 'bed', tone: 'violet' },
  visa: { icon: 'id-card', tone: 'success' },
  reservation: { icon: 'restaurant', tone: 'error' },
};
