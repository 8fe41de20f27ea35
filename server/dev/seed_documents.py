"""The flight, hotel and dinner bookings of the sample trip to Paris. Names and codes are invented."""

from datetime import timedelta
from io import BytesIO
from typing import NamedTuple
from uuid import uuid4

from fpdf import FPDF
from sqlalchemy.orm import Session

from coincide.documents.fields import validate_fields
from coincide.documents.file_types import PDF_MIME_TYPE
from coincide.documents.models import Document, DocumentType
from coincide.documents.service import create_document
from coincide.documents.storage import FileStorage, create_file_key
from coincide.trips.models import Trip

DATE_FORMAT = "%a %d %b %Y"


class SeedDocument(NamedTuple):
    type: DocumentType
    fields: dict[str, object]
    title: str
    # The label and the value of each row of the PDF.
    rows: list[tuple[str, str]]


def insert_documents(session: Session, storage: FileStorage, *, trip: Trip, guest_name: str) -> None:
    for seed_document in (build_flight(trip), build_hotel(trip), build_reservation(trip)):
        content = draw_pdf(seed_document.title, [("Booked for", guest_name), *seed_document.rows])
        document = Document(
            owner_id=trip.owner_id,
            id=uuid4(),
            trip_id=trip.id,
            type=seed_document.type,
            fields=validate_fields(seed_document.type, seed_document.fields),
            file_key=create_file_key(trip.owner_id),
            mime_type=PDF_MIME_TYPE,
            byte_count=len(content),
        )
        storage.write_file(document.file_key, BytesIO(content))
        create_document(session, document=document)


def build_flight(trip: Trip) -> SeedDocument:
    confirmation = "X7K2QP"
    segments = []
    rows = [("Booking reference", confirmation)]
    for flight_no, dep_airport, arr_airport, day, boarding_time, dep_time, arr_time in (
        ("AF1081", "LHR", "CDG", trip.start_date, "06:55", "07:35", "09:50"),
        ("AF1180", "CDG", "LHR", trip.end_date, "18:30", "19:10", "19:30"),
    ):
        segments.append(
            {
                "flight_no": flight_no,
                "dep_airport": dep_airport,
                "arr_airport": arr_airport,
                "dep_date": day,
                "dep_time": dep_time,
                "arr_date": day,
                "arr_time": arr_time,
                "boarding_time": boarding_time,
            }
        )
        schedule = f"{dep_airport} {dep_time} - {arr_airport} {arr_time}"
        rows.append((f"Flight {flight_no}", f"{day:{DATE_FORMAT}}\n{schedule}\nBoarding {boarding_time}"))
    return SeedDocument("flight", {"confirmation": confirmation, "segments": segments}, "Your e-ticket", rows)


def build_hotel(trip: Trip) -> SeedDocument:
    name, address, confirmation = "Hôtel des Tilleuls", "14 Rue de Bretagne, 75003 Paris", "4821930557"
    check_in_time, check_out_time = "15:00", "11:00"
    lat, lng = 48.8623, 2.3637
    fields: dict[str, object] = {
        "name": name,
        "address": address,
        "lat": lat,
        "lng": lng,
        "check_in_date": trip.start_date,
        "check_in_time": check_in_time,
        "check_out_date": trip.end_date,
        "check_out_time": check_out_time,
        "confirmation": confirmation,
    }
    rows = [
        ("Confirmation number", confirmation),
        ("Address", address),
        ("GPS coordinates", f"{lat}, {lng}"),
        ("Check-in", f"{trip.start_date:{DATE_FORMAT}}, from {check_in_time}"),
        ("Check-out", f"{trip.end_date:{DATE_FORMAT}}, until {check_out_time}"),
        ("Room", "Courtyard double, breakfast included"),
    ]
    return SeedDocument("hotel", fields, name, rows)


def build_reservation(trip: Trip) -> SeedDocument:
    venue, day, time, confirmation = (
        "Bistrot des Glycines",
        trip.start_date + timedelta(days=1),
        "20:00",
        "R-5521",
    )
    fields: dict[str, object] = {"venue": venue, "date": day, "time": time, "confirmation": confirmation}
    rows = [
        ("Reservation number", confirmation),
        ("Date", f"{day:{DATE_FORMAT}}"),
        ("Time", time),
        ("Table", "3 guests, by the window"),
    ]
    return SeedDocument("reservation", fields, venue, rows)


def draw_pdf(title: str, rows: list[tuple[str, str]]) -> bytes:
    pdf = FPDF()
    pdf.set_margin(20)
    pdf.add_page()
    with pdf.local_context(fill_color=(38, 63, 105), text_color=255):
        pdf.rect(0, 0, pdf.w, 46, style="F")
        pdf.set_font("Helvetica", style="B", size=28)
        pdf.cell(text=title)
    pdf.set_y(58)
    pdf.set_font("Helvetica", size=14)
    pdf.set_draw_color(210)
    with pdf.table(
        col_widths=(2, 3),
        first_row_as_headings=False,
        borders_layout="HORIZONTAL_LINES",
        text_align="LEFT",
        v_align="TOP",
        line_height=8,
        padding=(3, 0),
    ) as table:
        for row in rows:
            table.row(row)
    return bytes(pdf.output())
