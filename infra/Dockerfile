FROM node:24-slim
WORKDIR /app

COPY package.json package-lock.json .npmrc ./
COPY packages/contract/package.json packages/contract/
COPY apps/api/package.json apps/api/
RUN npm ci --omit=dev --workspace @wagabout/api --workspace @wagabout/contract

COPY packages/contract/src packages/contract/src
COPY apps/api/src apps/api/src
COPY apps/api/heap.env apps/api/

RUN install --directory --owner=node /photos
USER node
ENV HOST=0.0.0.0 PORT=3000 MEDIA_DIR=/photos
# Otherwise glibc keeps a decoded photo's worth of freed memory for each thread.
ENV MALLOC_ARENA_MAX=2
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:3000/health').then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["node", "--env-file=apps/api/heap.env", "apps/api/src/main.ts"]
