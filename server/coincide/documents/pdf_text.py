"""PDF text extraction. It runs in a child process, because PDFium is not thread-safe or interruptible."""

import json
import subprocess
import sys
from typing import BinaryIO

from coincide.documents.file_types import PDF_MIME_TYPE, detect_mime_type
from coincide.errors import InvalidInputError, UnsupportedMediaTypeError

TIMEOUT_SECONDS = 10


def extract_pdf_text(file: BinaryIO) -> str:
    if (mime_type := detect_mime_type(file)) != PDF_MIME_TYPE:
        raise UnsupportedMediaTypeError(
            "unsupported_file_type", f"The content of file is {mime_type}, not PDF"
        )
    try:
        output = subprocess.check_output(
            [sys.executable, "-m", "coincide.documents.pdf_process"],
            stdin=file,
            stderr=subprocess.DEVNULL,
            timeout=TIMEOUT_SECONDS,
        )
    except subprocess.TimeoutExpired as error:
        raise InvalidInputError(
            "pdf_timeout", f"Text extraction may take at most {TIMEOUT_SECONDS} s"
        ) from error
    except subprocess.CalledProcessError as error:
        raise InvalidInputError("pdf_damaged", "The PDF is malformed or exceeds the memory limit") from error
    result = json.loads(output)
    if result["is_encrypted"]:
        raise InvalidInputError("pdf_encrypted", "The PDF requires a password")
    if not result["text"]:
        raise InvalidInputError("pdf_no_text", "The PDF has no text layer")
    return str(result["text"])
