#!/bin/sh
# Scores `analyse` on the labelled photos in $1, and fails under the floors.
# They sit just below the model card's figures, as processors round differently.
set -eu
measure=$1
score() { node "$measure/../../tools/score.mjs" --data "$measure" "$@"; }

score --require 'facingF1>=95,tier>=97.5,skuTop1>=93,skuF1>=91,falseMissing<=6,phantomSku<=4,falseFail<=29,sosError<=4,gapF1>=80'
score cooler --require 'skuF1>=94'
score --hide-skus --require 'unknownKept>=53'
for light in dim warm cold uneven glare; do score --light $light --require 'skuF1>=89'; done

crackers() {
  npm run -s cli -- analyse "$measure/crackers/photos/bay.jpg" --catalog "$measure/crackers/catalog" \
    --planogram "$measure/crackers/planogram-$1.csv" --json |
    node -p 'const { verdict, lines } = JSON.parse(fs.readFileSync(0));
      [verdict, ...lines.filter((line) => line.status === "missing").map((line) => line.sku)].join(" ")'
}
set -x
test "$(crackers met)" = 'pass'
test "$(crackers out-of-stock)" = 'fail oat-yoghurt'
