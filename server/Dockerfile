FROM python:3.11-slim-bookworm AS build

RUN pip install --no-cache-dir "poetry>=2.2,<3" && python -m venv /opt/coincide
WORKDIR /source
COPY pyproject.toml poetry.lock ./
RUN VIRTUAL_ENV=/opt/coincide poetry install --only main --no-root --compile --no-interaction
COPY coincide coincide
RUN /opt/coincide/bin/pip install --no-cache-dir --no-deps .

FROM python:3.11-slim-bookworm

COPY --from=build /opt/coincide /opt/coincide
ENV PATH="/opt/coincide/bin:$PATH"
RUN useradd --uid 10001 --create-home --home-dir /var/lib/coincide coincide
USER 10001
WORKDIR /var/lib/coincide
EXPOSE 8000
CMD ["coincide", "serve", "--host", "0.0.0.0"]
