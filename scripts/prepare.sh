#!/bin/sh
# npm runs this after every install in a checkout, where nothing should be built yet, and when
# another folder installs this one from a git URL, which needs the build.
set -e
[ "$(cd "$INIT_CWD" && pwd -P)" = "$(pwd -P)" ] && exit 0
# Those of the outer install would make the inner one global, or leave out the build tools.
unset npm_config_global npm_config_prefix npm_config_local_prefix npm_config_omit NODE_ENV
make compile >&2
