# The app, PostgreSQL and an HTTPS proxy. The settings come from a .env file: see docs/hosting.md.
services:
  app:
    build: .
    restart: unless-stopped
    environment:
      PUBLIC_URL: https://${DOMAIN:?}
      DATABASE_URL: postgres://club:${DATABASE_PASSWORD:?}@database/club
      SMTP_URL: ${SMTP_URL:?}
      MAIL_FROM: ${MAIL_FROM:?}
      CLUB_FOUNDERS: ${CLUB_FOUNDERS:?}
      MAPBOX_TOKEN: ${MAPBOX_TOKEN:-}
      # The app publishes no port, so only containers of this file can reach it.
      TRUSTED_PROXIES: 10.0.0.0/8,172.16.0.0/12,192.168.0.0/16
    volumes: [media:/data]
    depends_on:
      database: { condition: service_healthy }

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: club
      POSTGRES_PASSWORD: ${DATABASE_PASSWORD:?}
    volumes: [database:/var/lib/postgresql/data]
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username club
      interval: 5s

  proxy:
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${DOMAIN:?} --to app:3000
    ports: ['80:80', '443:443']
    volumes: [certificates:/data]

volumes:
  media:
  database:
  certificates:
