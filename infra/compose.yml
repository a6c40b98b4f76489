name: wagabout

services:
  database:
    image: postgres:15
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: wagabout
      POSTGRES_PASSWORD: ${DATABASE_PASSWORD:?}
    volumes: [database:/var/lib/postgresql/data]
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username wagabout
      interval: 5s

  server:
    build: { context: .., dockerfile: infra/Dockerfile }
    restart: unless-stopped
    init: true
    stop_grace_period: 15s
    env_file: .env
    environment:
      DATABASE_URL: postgres://wagabout:${DATABASE_PASSWORD}@database/wagabout
      PUBLIC_URL: https://${DOMAIN:?}
      # Only Caddy can reach the server, and it says who the real client is.
      TRUSTED_PROXIES: 172.28.0.0/24
    volumes: [media:/photos]
    depends_on:
      database: { condition: service_healthy }

  proxy:
    image: caddy:2
    restart: unless-stopped
    ports: ['80:80', '443:443', '443:443/udp']
    environment:
      DOMAIN: ${DOMAIN}
    volumes: ['./Caddyfile:/etc/caddy/Caddyfile:ro', 'certificates:/data']
    depends_on: [server]

networks:
  default:
    ipam:
      config: [subnet: 172.28.0.0/24]

volumes:
  database:
  media:
  certificates:
