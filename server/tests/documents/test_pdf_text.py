from io import BytesIO

import pypdfium2
import pytest
from fpdf import FPDF

from coincide.documents import pdf_text
from tests.auth.helpers import get_error
from tests.documents.helpers import PNG_CONTENT, list_stored_files

pytestmark = pytest.mark.usefixtures("owner")


@pytest.fixture
def pdf():
    pdf = FPDF()
    pdf.set_font("Helvetica", size=11)
    pdf.add_page()
    return pdf


def extract_text(client, content):
    return client.post("/documents/text", files={"file": ("booking.pdf", bytes(content))})


def draw_with_gaps(pdf, texts):
    """Draw `texts` on one line, one space width apart but without space characters."""
    x = 20
    for text in texts:
        pdf.text(x, 40, text)
        x += pdf.get_string_width(f"{text} ")


def test_table_drawn_by_column_is_read_by_row(client, pdf):
    columns = {120: ["To", "Lisbon (LIS)"], 20: ["Flight", "BA 492"], 60: ["From", "Zürich (ZRH)"]}
    for x, cells in columns.items():
        for row_index, cell in enumerate(cells):
            pdf.text(x, 40 + 4 * row_index, cell)
    pdf.text(20, 20, "Your booking")

    assert extract_text(client, pdf.output()).json()["text"].splitlines() == [
        "Your booking",
        "Flight  From  To",
        "BA 492  Zürich (ZRH)  Lisbon (LIS)",
    ]


def test_cells_with_different_font_sizes_share_a_row(client, pdf):
    pdf.text(20, 40, "Booking reference")
    pdf.set_font_size(28)
    pdf.text(80, 40, "X7K2PQ")

    assert extract_text(client, pdf.output()).json() == {"text": "Booking reference  X7K2PQ"}


def test_letter_spaced_code_stays_one_word(client, pdf):
    draw_with_gaps(pdf, list("X7K2PQ"))

    assert extract_text(client, pdf.output()).json() == {"text": "X7K2PQ"}


@pytest.mark.parametrize("font_family", ["Helvetica", "Times", "Courier"])
def test_words_without_space_characters_are_separated(client, pdf, font_family):
    pdf.set_font(font_family)
    draw_with_gaps(pdf, ["Mon", "3", "March"])

    assert extract_text(client, pdf.output()).json() == {"text": "Mon 3 March"}


def test_hyphen_at_line_end_is_kept(client, pdf):
    pdf.text(20, 40, "Check-")
    pdf.text(20, 45, "in at 15:00")

    assert extract_text(client, pdf.output()).json() == {"text": "Check-\nin at 15:00"}


@pytest.mark.parametrize("text_angle", [0, 90, 180, 270])
@pytest.mark.parametrize("page_angle", [0, 90])
def test_rotated_text_is_read_in_its_own_direction(client, pdf, text_angle, page_angle):
    with pdf.rotation(text_angle, 100, 100):
        pdf.text(60, 100, "Flight")
        pdf.text(60, 110, "Seat")
        pdf.text(100, 100, "BA 492")
    output = BytesIO()
    with pypdfium2.PdfDocument(bytes(pdf.output())) as document:
        document[0].set_rotation(page_angle)
        document.save(output)

    assert extract_text(client, output.getvalue()).json() == {"text": "Flight  BA 492\nSeat"}


def test_margin_text_and_watermark_stay_out_of_rows(client, pdf):
    with pdf.rotation(90, 10, 45):
        pdf.text(10, 45, "Form 12")
    with pdf.rotation(45, 50, 45):
        pdf.text(50, 45, "COPY")
    pdf.text(20, 40, "Flight")
    pdf.text(80, 40, "BA 492")

    assert extract_text(client, pdf.output()).json() == {"text": "Flight  BA 492\nForm 12"}


def test_only_first_20_pages_are_read(client, pdf):
    for page_number in range(1, 23):
        pdf.text(20, 20, str(page_number))
        pdf.add_page()

    assert extract_text(client, pdf.output()).json()["text"].split() == [
        str(number) for number in range(1, 21)
    ]


def test_text_is_truncated_at_100000_characters(client, pdf):
    pdf.set_font_size(3)
    for line_index in range(500):
        pdf.cell(h=2, text=f"{line_index} {'terms and conditions ' * 12}", new_x="LMARGIN", new_y="NEXT")

    assert len(extract_text(client, pdf.output()).json()["text"]) == 100_000


def test_large_file_is_read_without_being_stored(client, settings, pdf):
    pdf.text(20, 20, "BA 492")
    pdf.embed_file(bytes=bytes(3_000_000), basename="padding.bin", compress=False)

    assert extract_text(client, pdf.output()).json() == {"text": "BA 492"}
    assert list_stored_files(settings) == []


def test_pdf_without_text_layer_is_reported(client, pdf):
    pdf.rect(20, 20, 100, 100)

    assert get_error(extract_text(client, pdf.output())) == (422, "pdf_no_text")


def test_pdf_with_user_password_is_reported(client, pdf):
    pdf.set_encryption(owner_password="owner", user_password="user")

    assert get_error(extract_text(client, pdf.output())) == (422, "pdf_encrypted")


def test_truncated_pdf_is_reported(client, pdf):
    assert get_error(extract_text(client, pdf.output()[:100])) == (422, "pdf_damaged")


def test_timeout_is_reported(client, monkeypatch, pdf):
    monkeypatch.setattr(pdf_text, "TIMEOUT_SECONDS", 0)

    assert get_error(extract_text(client, pdf.output())) == (422, "pdf_timeout")


def test_image_is_refused(client):
    assert get_error(extract_text(client, PNG_CONTENT)) == (415, "unsupported_file_type")
