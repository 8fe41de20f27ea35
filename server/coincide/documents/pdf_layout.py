"""The text of a PDF page in visual row order. A PDF often draws a table column by column."""

import math
from collections import defaultdict
from dataclasses import dataclass
from itertools import pairwise, takewhile

from pypdfium2 import PdfPage, raw

CELL_SEPARATOR = "  "
# PDFium reports a hyphen at the end of a line as this character.
LINE_END_HYPHEN = "\x02"
# A horizontal gap above these fractions of the text height separates two words or two cells.
WORD_GAP_RATIO = 0.12
CELL_GAP_RATIO = 0.7
# Two words share a baseline when their bottoms differ by at most this fraction of the text height.
BASELINE_TOLERANCE_RATIO = 0.1
# A block with fewer rows may be one cell of a table.
MIN_PANEL_ROW_COUNT = 5
MAX_PANEL_WORD_COUNT = 300


@dataclass(slots=True)
class TextBox:
    """Coordinates grow rightwards and downwards, with the page turned so that the text is upright."""

    text: str
    left: float
    top: float
    right: float
    bottom: float

    @property
    def height(self) -> float:
        return self.bottom - self.top

    @property
    def center_y(self) -> float:
        return (self.top + self.bottom) / 2


def extract_page_text(page: PdfPage, *, max_character_count: int) -> str:
    """Lay out each writing direction separately, the most frequent one first."""
    directions = sorted(read_characters(page, max_character_count).values(), key=len, reverse=True)
    sections = [section for characters in directions for section in split_sections(group_words(characters))]
    rows = [row for section in sections for row in group_rows(section)]
    text = "\n".join(format_row(row) for row in rows)
    # PDFium reports a character outside the Basic Multilingual Plane as two surrogates.
    return text.encode("utf-16", "surrogatepass").decode("utf-16", "ignore")


def read_characters(page: PdfPage, max_character_count: int) -> dict[int, list[TextBox]]:
    """Return the characters by their clockwise angle in degrees, without diagonal watermarks."""
    text_page = page.get_textpage()
    characters_by_angle = defaultdict(list)
    for index in range(min(text_page.count_chars(), max_character_count)):
        angle = round(math.degrees(raw.FPDFText_GetCharAngle(text_page, index)) / 45) * 45 % 360
        # The spaces that PDFium generates would split a letter-spaced confirmation code.
        if angle % 90 or raw.FPDFText_IsGenerated(text_page, index):
            continue
        character = chr(raw.FPDFText_GetUnicode(text_page, index)).replace(LINE_END_HYPHEN, "-")
        # A loose box spans the font's height, so all characters of one line have the same top.
        left, bottom, right, top = text_page.get_charbox(index, loose=True)
        top, bottom = -top, -bottom
        for _quarter_turn in range(angle // 90):
            left, top, right, bottom = top, -right, bottom, -left
        characters_by_angle[angle].append(TextBox(character, left, top, right, bottom))
    return characters_by_angle


def group_words(characters: list[TextBox]) -> list[TextBox]:
    """Split `characters` into runs at whitespace, cell gaps and line ends, and each run into words."""
    runs: list[list[TextBox]] = []
    previous: TextBox | None = None
    for character in characters:
        if character.text.isspace() or character.text < " ":
            previous = None
            continue
        if previous and is_same_row(previous, character) and is_same_cell(previous, character):
            runs[-1].append(character)
        else:
            runs.append([character])
        previous = character
    return [word for run in runs for word in split_run(run)]


def split_run(run: list[TextBox]) -> list[TextBox]:
    """Split where a gap exceeds the run's letter spacing, because some PDFs draw no space characters."""
    gaps = [measure_gap(first, second) for first, second in pairwise(run)]
    # The lower quartile is affected by neither kerning nor the gaps between words.
    letter_spacing = max(0, sorted(gaps)[len(gaps) // 4]) if gaps else 0
    words = [run[0]]
    for character, gap in zip(run[1:], gaps, strict=True):
        word = words[-1]
        if gap - letter_spacing > character.height * WORD_GAP_RATIO:
            words.append(character)
        else:
            word.text += character.text
            word.left, word.right = min(word.left, character.left), max(word.right, character.right)
    return words


def split_sections(words: list[TextBox]) -> list[list[TextBox]]:
    """Split `words`, given in drawing order, so that side-by-side panels are read one after the other."""
    sections: list[list[TextBox]] = []
    while panels := find_panels(words):
        left_panel, right_panel = panels
        bottom = max(word.bottom for word in left_panel + right_panel)
        right_panel_ids = {id(word) for word in right_panel}
        other_words = [word for word in words if id(word) not in right_panel_ids]
        sections += [[word for word in other_words if word.center_y <= bottom], right_panel]
        words = [word for word in other_words if word.center_y > bottom]
    return [*sections, words]


def find_panels(words: list[TextBox]) -> tuple[list[TextBox], list[TextBox]] | None:
    """Return the first two adjacent blocks that are not a table's columns, such as a pass and its stub."""
    for index, (previous, word) in enumerate(pairwise(words), start=1):
        if word.bottom < previous.top and word.left > previous.right:
            left_block, right_block = get_adjacent_blocks(words, index)
            if are_independent(left_block, right_block):
                return left_block, right_block
    return None


def get_adjacent_blocks(words: list[TextBox], index: int) -> tuple[list[TextBox], list[TextBox]]:
    """Return the block that is drawn before `index`, and the block to its right that starts there."""
    first = words[index]
    preceding_words = reversed(words[max(0, index - MAX_PANEL_WORD_COUNT) : index])
    left_block = list(takewhile(lambda word: word.bottom > first.top, preceding_words))
    right_edge = max((word.right for word in left_block), default=math.inf)
    following_words = words[index : index + MAX_PANEL_WORD_COUNT]
    return left_block, list(takewhile(lambda word: word.left > right_edge, following_words))


def are_independent(left_block: list[TextBox], right_block: list[TextBox]) -> bool:
    """The columns of a table share most baselines, and independent panels do not."""
    shorter_rows, longer_rows = sorted([group_rows(left_block), group_rows(right_block)], key=len)
    # A form's values may all be printed slightly off the baselines of their labels.
    is_form = len(group_rows(left_block + right_block)) == len(longer_rows)
    if len(shorter_rows) < MIN_PANEL_ROW_COUNT or is_form:
        return False
    other_words = [word for row in longer_rows for word in row]
    aligned_row_count = sum(
        any(has_same_baseline(row[0], word) for word in other_words) for row in shorter_rows
    )
    return aligned_row_count * 2 < len(shorter_rows)


def has_same_baseline(first: TextBox, second: TextBox) -> bool:
    return abs(first.bottom - second.bottom) <= first.height * BASELINE_TOLERANCE_RATIO


def group_rows(words: list[TextBox]) -> list[list[TextBox]]:
    rows: list[list[TextBox]] = []
    for word in sorted(words, key=lambda word: word.center_y):
        # Comparing with the row's first word keeps one tall word from chaining two lines together.
        if rows and is_same_row(rows[-1][0], word):
            rows[-1].append(word)
        else:
            rows.append([word])
    return rows


def format_row(row: list[TextBox]) -> str:
    words = sorted(row, key=lambda word: word.left)
    parts = [words[0].text]
    for previous_word, word in pairwise(words):
        parts += [" " if is_same_cell(previous_word, word) else CELL_SEPARATOR, word.text]
    return "".join(parts)


def is_same_row(first: TextBox, second: TextBox) -> bool:
    vertical_overlap = min(first.bottom, second.bottom) - max(first.top, second.top)
    return vertical_overlap >= min(first.height, second.height) / 2


def is_same_cell(first: TextBox, second: TextBox) -> bool:
    return measure_gap(first, second) <= min(first.height, second.height) * CELL_GAP_RATIO


def measure_gap(first: TextBox, second: TextBox) -> float:
    return max(first.left, second.left) - min(first.right, second.right)
