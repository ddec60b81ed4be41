#!/usr/bin/env bash
# Builds the functions' deploy directory, checks its lock file, then installs and loads a copy of it outside the checkout.
set -euo pipefail

npm run build:functions
node --eval '
  const testedHashes = Object.values(require("./package-lock.json").packages).map(({ integrity }) => integrity);
  const deployedPackages = Object.entries(require("./functions/dist/package-lock.json").packages);
  const untestedPaths = deployedPackages.filter(([, { integrity }]) => !testedHashes.includes(integrity)).map(([path]) => path);
  require("node:assert").deepEqual(untestedPaths, [], `Not pinned by package-lock.json: ${untestedPaths}`);
'

install_directory=$(mktemp -d)
trap 'rm -rf "$install_directory"' EXIT
cp -R functions/dist/. "$install_directory"
cd "$install_directory"
npm ci --omit=dev --no-audit --no-fund

GCLOUD_PROJECT=demo-dosetail METADATA_SERVER_DETECTION=none node --eval '
  const functionNames = Object.keys(require("./"));
  require("node:assert").ok(functionNames.includes("logDose"), "logDose is not exported");
  console.log(`Loaded ${functionNames.length} functions`);
'
