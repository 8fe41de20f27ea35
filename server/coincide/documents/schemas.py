from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from fastapi import UploadFile
from pydantic import ConfigDict, Field, RootModel

from coincide.documents.fields import FlightFields, HotelFields, ReservationFields, VisaFields
from coincide.documents.models import DocumentType
from coincide.schemas import RequestSchema, Schema

JsonText = Annotated[str, Field(max_length=100_000)]


class BaseDocument(Schema):
    id: UUID
    trip_id: UUID
    mime_type: str
    byte_count: int
    created_at: datetime


class FlightDocument(BaseDocument):
    type: Literal["flight"]
    fields: FlightFields


class HotelDocument(BaseDocument):
    type: Literal["hotel"]
    fields: HotelFields


class VisaDocument(BaseDocument):
    type: Literal["visa"]
    fields: VisaFields


class ReservationDocument(BaseDocument):
    type: Literal["reservation"]
    fields: ReservationFields


DocumentUnion = FlightDocument | HotelDocument | VisaDocument | ReservationDocument


class Document(RootModel[DocumentUnion]):
    model_config = ConfigDict(from_attributes=True)

    root: DocumentUnion = Field(discriminator="type")


class DocumentUpload(RequestSchema):
    id: UUID
    type: DocumentType
    fields: JsonText = Field(description="A JSON object with the fields of `type`.")
    extracted: JsonText | None = Field(default=None, description="A JSON object with the parser's output.")
    file: UploadFile = Field(description="A JPEG, PNG or PDF file of at most 15 MB.")


class DocumentUpdate(RequestSchema):
    fields: dict[str, object] = Field(
        description="The changed fields of the document's type. Null clears a field; `segments` is one field."
    )


class PdfUpload(RequestSchema):
    file: UploadFile = Field(description="A PDF file of at most 15 MB.")


class PdfText(Schema):
    text: str
