# Build it from the project's root: docker build --file deploy/Dockerfile .
FROM node:24-trixie-slim AS pack
WORKDIR /source
COPY . .
RUN mkdir /packed && npm pack --pack-destination /packed

FROM node:24-trixie-slim
# For `backup` and `restore`. Its major version must be the database's.
RUN apt-get update \
  && apt-get install --yes --no-install-recommends postgresql-client-17 \
  && rm -r /var/lib/apt/lists/*
RUN --mount=from=pack,source=/packed,target=/packed \
  npm install --global /packed/*.tgz \
  && npm cache clean --force \
  && install --directory --owner node --group node --mode 700 /data

USER node
WORKDIR /data
VOLUME /data
ENV DATA_DIR=/data HOST=0.0.0.0 PORT=8080
EXPOSE 8080
ENTRYPOINT ["pickup-notifier"]
CMD ["serve"]
