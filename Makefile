export EXPO_NO_TELEMETRY = 1
export EXPO_OFFLINE = 1

# Labelled shelf photos, which are not part of the repository.
MEASURE ?= ../shared/data/measure
# Benchmarks run on two cores, where the system can pin them.
TWO_CORES = $(if $(shell command -v taskset),taskset -c 0-1)
WORKSPACES = core vision backend console frontend
sources = $(shell find $(1) -type f -not -path '*/node_modules/*' -not -path '*/dist/*' -not -path '*/.expo/*' -not -name '*.tsbuildinfo' -not -name '*.test.*' | sed 's/[][]/\\&/g')

.PHONY: help install build start phone test faults e2e accuracy check format bundles bench compile package clean

help: ## List the tasks
	@awk -F ':.*## ' '/^[a-z0-9]+:.*## /{printf "  make %-8s %s\n", $$1, $$2}' Makefile

node_modules/.package-lock.json: package-lock.json
	npm ci

frontend/dist/index.html: node_modules/.package-lock.json $(call sources,frontend core)
	npm run -s build -w frontend

console/dist/index.html: node_modules/.package-lock.json $(call sources,console core)
	npm run -s build -w console

install: node_modules/.package-lock.json ## Install the packages

build: frontend/dist/index.html console/dist/index.html ## Build the app's web version and the console

start: build ## Serve the API, the app and the console, with the demo organisation
	@npm run -s cli -- serve --demo

phone: install ## Serve the app to Expo Go on a phone
	npm run -s start -w frontend

test: install ## Run the unit and integration tests
	npx vitest run
	npm run -s test -w frontend

faults: install ## Run the server's tests on PostgreSQL, and the crash and full-disk tests
	npx tsx backend/src/testing/with-postgres.ts npx vitest run backend
	npx vitest run -c backend/faults/vitest.config.ts

e2e: build ## Run the browser tests in Chromium
	npx playwright test

accuracy: install ## Hold recognition to its floors on the labelled photos
	sh scripts/accuracy-floors.sh $(MEASURE)

check: install ## Lint, and check formatting and types
	npx eslint . --max-warnings 0
	npx prettier --check . --log-level warn
	for workspace in $(WORKSPACES); do npx tsc -p $$workspace || exit 1; done

format: install ## Format the code
	npx prettier --write . --log-level warn

bundles: install ## Export the iOS and Android bundles
	npm run -s bundles -w frontend

bench: build ## Time recognition, the server and the app
	$(TWO_CORES) npx tsx vision/bench/main.ts $(MEASURE)
	$(TWO_CORES) npx tsx backend/bench/main.ts
	$(TWO_CORES) npx tsx e2e/bench/app-start.ts

compile: build
	npx tsx scripts/bundle-server.ts

package: compile ## Write dist/shelf-audit.tgz
	mkdir -p dist
	mv "dist/$$(npm pack --silent --pack-destination dist)" dist/shelf-audit.tgz

clean: ## Remove what was built
	rm -rf dist backend/dist frontend/dist console/dist
