"""The child process of pdf_text. It reads a PDF file from stdin and prints one JSON object."""

import json
import resource
import sys

from pypdfium2 import PdfDocument, PdfiumError
from pypdfium2.raw import FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY

from coincide.documents.pdf_layout import extract_page_text

MAX_PAGE_COUNT = 20
MAX_CHARACTER_COUNT = 100_000
MAX_MEMORY_BYTES = 512 * 1024 * 1024
# Ends this process if the parent is killed before it can enforce its timeout.
MAX_CPU_SECONDS = 15


def limit_resources() -> None:
    resource.setrlimit(resource.RLIMIT_CPU, (MAX_CPU_SECONDS, MAX_CPU_SECONDS))
    # A core dump would hold the document's contents.
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    # A macOS process starts with more address space than this limit.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_AS, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))


def extract_document_text(document: PdfDocument) -> str:
    text = ""
    for page_index in range(min(len(document), MAX_PAGE_COUNT)):
        page = document[page_index]
        text += extract_page_text(page, max_character_count=MAX_CHARACTER_COUNT) + "\n\n"
        page.close()
        if len(text) >= MAX_CHARACTER_COUNT:
            break
    return text.strip()[:MAX_CHARACTER_COUNT]


def main() -> None:
    limit_resources()
    try:
        with PdfDocument(sys.stdin.buffer) as document:
            result = {"text": extract_document_text(document), "is_encrypted": False}
    except PdfiumError as error:
        if error.err_code not in (FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY):
            raise
        result = {"text": "", "is_encrypted": True}
    json.dump(result, sys.stdout)


if __name__ == "__main__":
    main()
