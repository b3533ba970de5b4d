#!/bin/sh
# Scores `analyse` on the labelled photos in $1, and fails under the floors.
set -eu
measure=$1
score() { node "$measure/../../tools/score.mjs" --data "$measure" "$@"; }

score --require 'facingF1>=85,skuF1>=75'
