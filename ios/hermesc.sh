#!/bin/sh
# React Native's Xcode script takes no flags for the Hermes compiler, only another path to it. See docs/phone.md.
exec "$(dirname "$0")/../node_modules/hermes-compiler/hermesc/$([ "$(uname)" = Darwin ] && echo osx || echo linux64)-bin/hermesc" \
    -fstrip-function-names "$@"
