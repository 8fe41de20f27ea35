from fpdf import FPDF
from pypdfium2 import PdfDocument

from coincide.documents.pdf_layout import extract_page_text

LEFT_LINES = ["Name", "Flight", "Date", "Gate", "Seat"]
RIGHT_LINES = ["Keller", "LX1830", "21MAY", "A63", "18C"]


def extract_lines(*blocks):
    """Draw each (x, y, line_height, lines) block in turn, and return the page's lines."""
    pdf = FPDF()
    pdf.set_font("Helvetica", size=11)
    pdf.add_page()
    for x, y, line_height, lines in blocks:
        for index, line in enumerate(lines):
            pdf.text(x, y + index * line_height, line)
    with PdfDocument(bytes(pdf.output())) as document:
        return extract_page_text(document[0], max_character_count=1000).splitlines()


def test_panels_with_different_baselines_are_read_in_sequence():
    lines = extract_lines((20, 40, 10, LEFT_LINES), (120, 40, 7, RIGHT_LINES), (20, 120, 10, ["Footer"]))

    assert lines == [*LEFT_LINES, *RIGHT_LINES, "Footer"]


def test_columns_with_the_same_baselines_are_read_by_row():
    lines = extract_lines((20, 40, 10, LEFT_LINES), (120, 40, 10, RIGHT_LINES))

    assert lines[1] == "Flight  LX1830"


def test_values_slightly_below_their_labels_are_read_by_row():
    lines = extract_lines((20, 40, 10, LEFT_LINES), (120, 41, 10, RIGHT_LINES))

    assert lines[1] == "Flight  LX1830"
