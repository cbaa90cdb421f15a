# From the project's root: docker build --file deploy/Dockerfile --tag lorito:1.0.0 .

# Debian, because onnxruntime-node has no binary for Alpine.
FROM node:22-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm ci --ignore-scripts \
    && npm pack --pack-destination /tmp \
    && tar -xzf /tmp/lorito-*.tgz -C /tmp \
    && npm ci --ignore-scripts --omit=dev --workspaces=false \
    && rm -r node_modules/onnxruntime-node/bin/*/darwin node_modules/onnxruntime-node/bin/*/win32

FROM node:22-bookworm-slim
WORKDIR /opt/lorito
COPY --from=build /source/node_modules node_modules
COPY --from=build /tmp/package .
# The image's own user, by number so that Kubernetes can tell that it is not root.
USER 1000:1000
EXPOSE 8080
HEALTHCHECK --start-period=30s \
    CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT || 8080}/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["node", "bin/lorito.js"]
