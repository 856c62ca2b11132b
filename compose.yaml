# Untested: no container engine has run this file. Put the settings that it asks for in .env.
services:
  server:
    build: .
    init: true
    restart: unless-stopped
    stop_grace_period: 30s
    depends_on:
      database:
        condition: service_healthy
    # Loopback only: put a proxy that ends TLS in front, and name it in TRUST_PROXY.
    ports:
      - 127.0.0.1:3000:3000
    environment:
      DATABASE_URL: postgres://flatshare:${DATABASE_PASSWORD:?use openssl rand -hex 32}@database/flatshare
      JWT_SECRET: ${JWT_SECRET:?use openssl rand -hex 32}
      OFFSET_SECRET: ${OFFSET_SECRET:?use openssl rand -hex 32}
      SMTP_URL: ${SMTP_URL:?give the address of a mail server}
      MAIL_FROM: ${MAIL_FROM:?give the sender of sign-in mail}
      TRUST_PROXY: ${TRUST_PROXY:-}
    volumes:
      - server-data:/data

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: flatshare
      POSTGRES_PASSWORD: ${DATABASE_PASSWORD:?use openssl rand -hex 32}
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username flatshare
      interval: 5s
      retries: 12
    volumes:
      - database-data:/var/lib/postgresql/data

volumes:
  server-data:
  database-data:
