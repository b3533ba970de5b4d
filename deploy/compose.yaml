name: shelf-audit

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

x-server: &server
  <<: *service
  build:
    context: ../dist
    dockerfile: ../deploy/Dockerfile
  init: true
  environment:
    DATABASE_URL: postgres://shelf_audit:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in deploy/.env}@database/shelf_audit
    TRUST_PROXY: '1'
  volumes:
    - data:/data
  depends_on:
    database:
      condition: service_healthy

services:
  nginx:
    <<: *service
    image: nginx:1.28-alpine
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - ./nginx/shelf-audit.conf:/etc/nginx/conf.d/default.conf:ro
      - ./tls:/etc/nginx/tls:ro
    depends_on:
      api:
        condition: service_healthy
        restart: true
    healthcheck:
      test: wget -q -O /dev/null --no-check-certificate https://127.0.0.1/health
      interval: 15s

  api:
    <<: *server
    command: serve --role api
    deploy:
      replicas: ${API_PROCESSES:-2}

  worker:
    <<: *server
    command: serve --role worker
    deploy:
      replicas: ${WORKER_PROCESSES:-1}

  database:
    <<: *service
    image: postgres:15-bookworm
    environment:
      POSTGRES_USER: shelf_audit
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U shelf_audit
      interval: 5s

volumes:
  data:
  database:
