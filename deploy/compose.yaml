# Put PUBLIC_URL and the gateway's settings in deploy/.env, then: docker compose up --detach
name: pickup-notifier

services:
  proxy:
    image: caddy:2
    # Caddy gets and renews the certificate.
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?set PUBLIC_URL in deploy/.env}
      UPSTREAM: server:8080
    ports: ['80:80', '443:443']
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    restart: unless-stopped

  server:
    build: { context: .., dockerfile: deploy/Dockerfile }
    init: true
    env_file: .env
    environment:
      DATABASE_URL: postgresql://pickup@localhost/pickup?host=/var/run/postgresql
      TRUSTED_PROXIES: 172.29.80.0/24
    volumes:
      - secrets:/data
      - socket:/var/run/postgresql
    depends_on:
      database: { condition: service_healthy }
    healthcheck:
      test:
        - CMD
        - node
        - --eval
        - fetch('http://127.0.0.1:8080/healthz').then(({ ok }) => process.exit(Number(!ok)))
    stop_grace_period: 45s
    restart: unless-stopped

  database:
    image: postgres:17
    # Reachable only through the socket that it shares with the server, so it needs no password.
    network_mode: none
    environment:
      POSTGRES_USER: pickup
      POSTGRES_HOST_AUTH_METHOD: trust
      POSTGRES_INITDB_ARGS: --encoding=UTF8 --locale=C
    # Errors and their statements can quote a row.
    command: postgres -c log_min_messages=log -c log_min_error_statement=panic
    shm_size: 256mb
    volumes:
      - database:/var/lib/postgresql/data
      - socket:/var/run/postgresql
    healthcheck:
      # Over TCP, which stays closed while the image makes its first database.
      test: pg_isready --host 127.0.0.1 --username pickup
      interval: 5s
      retries: 24
    restart: unless-stopped

networks:
  default:
    ipam:
      config: [{ subnet: 172.29.80.0/24 }]

volumes:
  certificates:
  database:
  secrets:
  socket:
