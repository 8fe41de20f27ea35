"""The text of a PDF page in visual row order. A PDF often draws a table column by column."""

from collections.abc import Iterable
from dataclasses import dataclass
from itertools import pairwise

from pypdfium2 import PdfPage  # type: ignore[import-untyped]
from pypdfium2.raw import FPDFText_GetUnicode  # type: ignore[import-untyped]

CELL_SEPARATOR = "  "
# PDFium reports a hyphen at the end of a line as this character.
LINE_END_HYPHEN = "\x02"
# A horizontal gap above this fraction of the text height separates two cells.
CELL_GAP_RATIO = 0.8


@dataclass(slots=True)
class TextBox:
    """Text on the displayed page. Coordinates grow rightwards and downwards."""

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
    words = group_words(read_characters(page, max_character_count))
    text = "\n".join(format_row(row) for row in group_rows(words))
    # PDFium reports a character outside the Basic Multilingual Plane as two surrogates.
    return text.encode("utf-16", "surrogatepass").decode("utf-16", "ignore")


def read_characters(page: PdfPage, max_character_count: int) -> Iterable[TextBox]:
    text_page = page.get_textpage()
    rotation = page.get_rotation()
    for index in range(min(text_page.count_chars(), max_character_count)):
        character = chr(FPDFText_GetUnicode(text_page, index)).replace(LINE_END_HYPHEN, "-")
        # A loose box spans the font's height, so all characters of one line have the same top.
        left, bottom, right, top = text_page.get_charbox(index, loose=True)
        top, bottom = -top, -bottom
        for _quarter_turn in range(rotation // 90):
            left, top, right, bottom = -bottom, left, -top, right
        yield TextBox(character, left, top, right, bottom)


def group_words(characters: Iterable[TextBox]) -> list[TextBox]:
    words: list[TextBox] = []
    word: TextBox | None = None
    for character in characters:
        if character.text.isspace() or character.text < " ":
            word = None
        elif word and is_same_row(word, character) and is_same_cell(word, character):
            word.text += character.text
            word.left, word.right = min(word.left, character.left), max(word.right, character.right)
        else:
            word = character
            words.append(word)
    return words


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
    horizontal_gap = max(first.left, second.left) - min(first.right, second.right)
    return horizontal_gap <= min(first.height, second.height) * CELL_GAP_RATIO
