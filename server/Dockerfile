FROM node:22-bookworm-slim AS build
WORKDIR /server
COPY package.json package-lock.json .npmrc ./
RUN npm ci
COPY . .
RUN npm run build && npm prune --omit=dev

FROM node:22-bookworm-slim
ENV NODE_ENV=production
WORKDIR /server
COPY --from=build /server/package.json ./
COPY --from=build /server/node_modules node_modules
COPY --from=build /server/dist dist
USER node
EXPOSE 3000
HEALTHCHECK --start-period=30s CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT || 3000}/health`).then((response) => process.exit(response.ok ? 0 : 1))"]
# Node runs without npm, so that it receives SIGTERM itself.
CMD ["node", "--enable-source-maps", "dist/src/main.js"]
