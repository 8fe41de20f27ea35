from sqlalchemy import select

from coincide.users.models import User
from dev.seed import seed_database


def test_seeded_documents_download_as_pdf_files(client, context, factory):
    seed_database(context)
    with context.begin_transaction() as session:
        maya = session.scalars(select(User).filter_by(email="maya@example.com")).one()
    headers = factory.create_auth_headers(maya)

    documents = client.get("/documents", headers=headers).json()

    signatures = {
        document["type"]: client.get(f"/documents/{document['id']}/file", headers=headers).content[:5]
        for document in documents
    }
    assert signatures == {"flight": b"%PDF-", "hotel": b"%PDF-", "reservation": b"%PDF-"}
