# Built from the package: run `make package` first.
FROM node:20-bookworm-slim
COPY shelf-audit.tgz /tmp/
RUN ONNXRUNTIME_NODE_INSTALL=skip npm install --global /tmp/shelf-audit.tgz \
  && npm cache clean --force \
  && install -d -o node -g node /data /data/media
USER node
ENV HOST=0.0.0.0 PORT=8080 DATA_DIR=/data NODE_ENV=production
EXPOSE 8080
HEALTHCHECK --interval=15s --timeout=5s --start-period=60s \
  CMD ["node", "-e", "fetch('http://127.0.0.1:8080/health').then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["shelf-audit"]
CMD ["serve"]
