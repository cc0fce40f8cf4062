FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp && npm install --global --prefix /opt/scanner /tmp/ingredient-scanner-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /opt/scanner /opt/scanner
RUN install -d -o node -g node /data
USER node
ENV PATH=/opt/scanner/bin:$PATH APP_MODE=production DATA_DIR=/data PORT=3000
VOLUME /data
EXPOSE 3000
ENTRYPOINT ["ingredient-scanner"]
CMD ["serve"]
