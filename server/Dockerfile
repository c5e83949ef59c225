FROM node:24-bookworm-slim AS build
WORKDIR /app
# The postinstall script generates the Prisma client from these files.
COPY package.json package-lock.json .npmrc prisma.config.ts tsconfig.json tsconfig.build.json ./
COPY prisma prisma
RUN npm ci
COPY src src
RUN npm run build && npm prune --omit=dev --include=prod

FROM node:24-bookworm-slim
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 PHOTO_DIRECTORY=/var/lib/gatebook/photos
WORKDIR /app
COPY --from=build /app/package.json ./
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/dist dist
COPY migrations migrations
COPY scripts scripts
RUN install -d -o node -g node -m 700 /var/lib/gatebook/photos
USER node
VOLUME /var/lib/gatebook/photos
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((response) => process.exit(response.ok ? 0 : 1))"]
# Not `npm start`: SIGTERM must reach the server for a graceful shutdown.
CMD ["node", "--enable-source-maps", "dist/main.js"]
