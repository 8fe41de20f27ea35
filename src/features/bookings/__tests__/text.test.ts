import { joinRecognizedLines } from '..';
import { joinCalendarTiles } from '../text/calendarTiles';
import { cleanLines } from '../text/cleanLines';
import { stackFlightPanels } from '../text/flightPanels';
import { foldText } from '../text/foldText';
import { joinWrappedHeaders, pairLabelBlocks } from '../text/labelBlocks';
import { createVocabulary, expandPhrases, findPhrases } from '../text/phrases';
import { createSourceText } from '../text/sourceText';

function createLine(text, left, top, height = 20) {
  return { text, frame: { left, top, width: 80, height } };
}

function createPage(headingTexts, bodyTexts) {
  return [...headingTexts, ...bodyTexts].map((text, index) => {
    const height = index < headingTexts.length ? 32 : 16;
    return { text, frame: { left: 0, top: index * 40, width: (text.length * height) / 2, height } };
  });
}

describe('joinRecognizedLines', () => {
  it('rebuilds rows from blocks that are in column order', () => {
    const lines = [
      createLine('To', 200, 2),
      createLine('LIS', 200, 29),
      createLine('From', 0, 0),
      createLine('LHR', 0, 31),
    ];

    expect(joinRecognizedLines(lines)).toBe('From  To\nLHR  LIS');
  });

  it('keeps stacked lines apart beside a tall one', () => {
    const lines = [createLine('LHR', 0, 0, 60), createLine('Gate', 200, 5), createLine('A26', 200, 35)];

    expect(joinRecognizedLines(lines)).toBe('LHR  Gate\nA26');
  });

  it.each([
    ['joins a heading that wraps at the page width', ['Hilton Garden Inn', 'Savannah'], ' '],
    ['keeps two short headings apart', ['Hamlet', 'Globe'], '\n'],
  ])('%s', (_, headingTexts, separator) => {
    const bodyTexts = ['321 West Bay Street, Savannah, GA 31401', 'Thursday', 'Apr 22'];

    expect(joinRecognizedLines(createPage(headingTexts, bodyTexts))).toBe(
      [headingTexts.join(separator), ...bodyTexts].join('\n'),
    );
  });

  it('returns an empty text for no lines', () => {
    expect(joinRecognizedLines([])).toBe('');
  });
});

describe('cleanLines', () => {
  it.each([
    ['a status bar', '21:47 5G 64%\nGate A26'],
    ['mail headers', 'From: desk@example.com\nDate: 7 Jan 2027\nGate A26'],
    ['a forwarding separator', '----- Forwarded message -----\nGate A26'],
    ['recommendations', 'Gate A26\nYou might also like\nHotel Adler'],
    ['quoting and emphasis', '> *Gate A26*'],
    ['an advertisement', 'Gate A26\nRome from £35'],
    ['opening hours', 'Gate A26\nCall us Mon-Fri 08:00 - 20:00'],
  ])('removes %s', (_, text) => {
    expect(cleanLines(text)).toEqual(['Gate A26']);
  });

  it('keeps the From and Date fields of an itinerary', () => {
    expect(cleanLines('From: London\nDate: 14 Jul')).toEqual(['From: London', 'Date: 14 Jul']);
  });

  it('keeps a labelled field below recommendations', () => {
    expect(cleanLines('You might also like\nHotel Adler\nGate: A26')).toEqual(['Gate: A26']);
  });

  it('separates a time from an adjoining word', () => {
    expect(cleanLines('Lisbon11:30')).toEqual(['Lisbon 11:30']);
  });

  it('repairs the misread plus sign of a day offset', () => {
    expect(cleanLines('Lisbon 5:45 AM*1')).toEqual(['Lisbon 5:45 AM+1']);
  });

  it('rejoins a hard-wrapped paragraph', () => {
    const fullLine = 'we hope that you have a pleasant journey and that you come back to';
    const lines = [fullLine, fullLine, fullLine, fullLine, 'Lisbon.'];

    expect(cleanLines(lines.join('\n'))).toEqual([lines.join(' ')]);
  });

  it('writes every column gap as two spaces', () => {
    expect(cleanLines('a\tb | c     d')).toEqual(['a  b  c  d']);
  });
});

describe('layout', () => {
  it('pairs a block of labels with the block of values', () => {
    expect(pairLabelBlocks(['From', 'To', 'Seat', 'LHR', 'LIS', '21A'])).toEqual([
      'From: LHR',
      'To: LIS',
      'Seat: 21A',
    ]);
  });

  it('joins the days and months of adjacent calendar tiles', () => {
    expect(joinCalendarTiles(['30  2', 'MAY  JUNE'])).toEqual(['30 MAY  2 JUNE']);
  });

  it('joins calendar tiles across a line of the adjacent text', () => {
    expect(joinCalendarTiles(['30  2', 'Porto', 'MAY  JUNE'])).toEqual(['30 MAY  2 JUNE', 'Porto']);
  });

  it('joins the wrapped labels of a header row', () => {
    expect(joinWrappedHeaders(['Issue  Expiry', 'Name  Date  Date'])).toEqual([
      'Name  Issue Date  Expiry Date',
    ]);
  });

  it.each([
    ['Outbound', 'Return'],
    ['Dublin - Faro', 'Faro - Dublin'],
    ['Departs 06:25', 'Departs 09:55'],
  ])('stacks the flight panels that start with %j and %j', (left, right) => {
    expect(stackFlightPanels([`${left}  ${right}`, 'FR7032  FR7033'])).toEqual([
      left,
      'FR7032',
      right,
      'FR7033',
    ]);
  });

  it('keeps the departure and arrival columns of one flight', () => {
    const lines = ['Departs  Arrives', '06:25  09:20'];

    expect(stackFlightPanels(lines)).toEqual(lines);
  });
});

describe('folding', () => {
  it('keeps the length of the text', () => {
    expect(foldText('İzmir Straße Tromsø')).toBe('izmir strase tromso');
  });

  it('repairs O/0 and I/1 in the folded text only', () => {
    expect(createSourceText('1O 0ct 2O27 l5:OO')).toMatchObject({
      text: '1O 0ct 2O27 l5:OO',
      folded: '10 oct 2027 15:00',
    });
  });
});

describe('phrases', () => {
  it('expands alternatives and optional words', () => {
    expect(expandPhrases('booking code|number|, réf')).toEqual([
      'booking code',
      'booking number',
      'booking',
      'ref',
    ]);
  });

  it('prefers the longest phrase', () => {
    const vocabulary = createVocabulary({ start: 'boarding', end: 'boarding ends' });

    expect(findPhrases(createSourceText('Boarding ends').words, vocabulary)).toMatchObject([
      { value: 'end' },
    ]);
  });
});
