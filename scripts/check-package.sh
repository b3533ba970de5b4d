#!/bin/sh
# Installs the package (or the git URL given) outside the checkout, and uses it as a company would.
set -eu
source=${1:-$PWD/dist/shelf-audit.tgz}
folder=$(mktemp -d)
trap 'kill "${server:-}" 2>/dev/null || true; wait; rm -rf "$folder"' EXIT
cd "$folder"
ONNXRUNTIME_NODE_INSTALL=skip npm install --prefix . --no-audit --no-fund --loglevel error "$source"
PATH=$folder/node_modules/.bin:$PATH

export PORT=8109 DEMO_PASSWORD=package-check-password XDG_CACHE_HOME="$folder/cache"
shelf-audit serve --demo &
server=$!
get() { curl --silent --fail --location "$@"; }
get --retry 120 --retry-delay 1 --retry-connrefused "http://127.0.0.1:$PORT/health" >/dev/null
for page in app console docs; do get "http://127.0.0.1:$PORT/$page" | grep -qi '<html'; done

# The demo's stored files serve as a photo and a catalogue.
mkdir catalog
find data/media/references -type f | while read -r file; do cp "$file" "catalog/$(basename "$file").jpg"; done
photo=$(find data/media/captures -type f | head -n 1)
shelf-audit analyse "$photo" --catalog catalog --json --overlay overlays | grep -q '"sku":"'
test -s overlays/*.jpg
echo "The installed package analyses a photo and serves the app and the console."
