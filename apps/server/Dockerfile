# From the repository root: docker build -f apps/server/Dockerfile -t parciometro-server .

FROM node:24-slim AS manifests
WORKDIR /app
COPY package.json package-lock.json .npmrc ./
COPY apps/server/package.json apps/server/
COPY packages/contract/package.json packages/contract/
COPY packages/domain/package.json packages/domain/

FROM manifests AS dependencies
RUN npm ci --workspace @parciometro/server --omit dev --ignore-scripts

FROM manifests AS build
RUN npm ci --workspace @parciometro/server --ignore-scripts
COPY tsconfig.json ./
COPY packages packages
COPY apps/server/src apps/server/src
RUN npm run build

FROM node:24-slim
ENV NODE_ENV=production PORT=3000
WORKDIR /app
COPY --from=dependencies /app ./
COPY --from=build /app/apps/server/dist apps/server/dist
COPY apps/server/migrations apps/server/migrations
USER node
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((response) => process.exit(response.ok ? 0 : 1))"]
CMD ["node", "apps/server/dist/main.js"]
