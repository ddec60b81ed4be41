#!/usr/bin/env bash
# Builds the functions' deploy directory, then installs and loads a copy of it outside the checkout.
set -euo pipefail

npm run build:functions
install_directory=$(mktemp -d)
trap 'rm -rf "$install_directory"' EXIT
cp -R functions/dist/. "$install_directory"
cd "$install_directory"
npm install --omit=dev --no-audit --no-fund

GCLOUD_PROJECT=demo-dosetail METADATA_SERVER_DETECTION=none node --eval '
  const functionNames = Object.keys(require("./"));
  require("node:assert").ok(functionNames.includes("logDose"), "logDose is not exported");
  console.log(`Loaded ${functionNames.length} functions`);
'
