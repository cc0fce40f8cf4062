# Copy .env.example to .env and fill it in, put the certificate in ./certificates, then: docker compose up -d
# With the AI model: put a GGUF file at ./models/model.gguf, set AI_BASE_URL, and add --profile ai.
services:
  server:
    build: .
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://scanner:${POSTGRES_PASSWORD:?set it in .env}@database/scanner
      TLS_CERT_FILE: /certificates/fullchain.pem
      TLS_KEY_FILE: /certificates/privkey.pem
    ports: ['443:3000']
    volumes: ['./certificates:/certificates:ro']
    stop_grace_period: 30s
    depends_on:
      database: { condition: service_healthy }

  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: scanner
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: pg_isready --host localhost --username scanner
      interval: 5s

  model:
    image: ghcr.io/ggml-org/llama.cpp:server
    profiles: [ai]
    restart: unless-stopped
    command: --model /models/model.gguf --host 0.0.0.0 --port 8080
    volumes: ['./models:/models:ro']

volumes:
  database:
