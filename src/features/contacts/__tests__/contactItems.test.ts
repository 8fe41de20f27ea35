import { buildContactItems, getCurrentStatus } from '../contactItems';
import { buildHashedContact, buildMatch } from './builders';

const CONTACT = buildHashedContact({ emailHashes: ['email'], phoneHashes: ['phone'] });
const EMAIL_MATCH = buildMatch({ matchedBy: 'email', matchedHashes: ['email'] });
const PHONE_MATCH = buildMatch({ matchedBy: 'phone', matchedHashes: ['phone'] });

describe('buildContactItems', () => {
  it('keeps the address-book name out of a phone match', () => {
    expect(buildContactItems([CONTACT], [PHONE_MATCH])).toMatchObject([
      { contactName: null, searchText: 'hana novak' },
    ]);
  });

  it("takes the name from the e-mail contact when a member claims another contact's number", () => {
    const contacts = [
      buildHashedContact({ name: 'Hana', emailHashes: ['email'] }),
      buildHashedContact({ name: 'Mum', phoneHashes: ['phone'] }),
    ];

    const items = buildContactItems(contacts, [buildMatch({ matchedHashes: ['email', 'phone'] })]);

    expect(items).toMatchObject([{ contactName: 'Hana' }]);
  });

  it.each([{ matches: [EMAIL_MATCH, PHONE_MATCH] }, { matches: [PHONE_MATCH, EMAIL_MATCH] }])(
    'prefers the e-mail match of a member whom two requests returned (order %#)',
    ({ matches }) => {
      expect(buildContactItems([CONTACT], matches)).toMatchObject([{ match: EMAIL_MATCH }]);
    },
  );

  it('omits a match whose contact is no longer readable', () => {
    expect(buildContactItems([], [EMAIL_MATCH])).toEqual([]);
  });

  it('orders new members, then friends, then contacts to invite', () => {
    const contacts = [
      buildHashedContact({ id: 'contact-2' }),
      buildHashedContact({ emailHashes: ['ana'] }),
      CONTACT,
    ];
    const friendMatch = buildMatch({
      userId: 'user-ana',
      displayName: 'Ana',
      matchedHashes: ['ana'],
      status: 'friend',
    });

    const items = buildContactItems(contacts, [friendMatch, EMAIL_MATCH]);

    expect(items.map(({ id }) => id)).toEqual(['user-hana', 'user-ana', 'contact-2']);
  });
});

describe('getCurrentStatus', () => {
  it('returns "friend" once a request is accepted', () => {
    expect(getCurrentStatus(buildMatch({ status: 'requested' }), new Set(['user-hana']))).toBe('friend');
  });

  it('returns "none" once a friend is removed', () => {
    expect(getCurrentStatus(buildMatch({ status: 'friend' }), new Set())).toBe('none');
  });
});
