#!/bin/sh
# Runs the server's tests against a throw-away PostgreSQL on loopback. Arguments go to Jest.
set -eu
cd "$(dirname "$0")/.."

find_programs() { ls -d /usr/lib/postgresql/*/bin/initdb 2>/dev/null | sort -V | tail -n 1 | xargs -r dirname; }

if [ "$(id -u)" = 0 ]; then
  # PostgreSQL refuses to run as root.
  as_root='' as_owner='runuser -u postgres --'
else
  as_root=sudo as_owner=''
fi

if [ -z "$(find_programs)" ]; then
  $as_root apt-get update -qq
  $as_root env DEBIAN_FRONTEND=noninteractive apt-get install -y -qq postgresql
fi

programs=$(find_programs)
cluster=$($as_owner mktemp -d /tmp/vehicle-log-postgres.XXXXXX)
port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")
postgres() { (program=$1 && shift && cd / && $as_owner "$programs/$program" -D "$cluster/data" "$@" >/dev/null); }

trap 'postgres pg_ctl -m immediate stop || true; rm -rf "$cluster"' EXIT
trap 'exit 1' INT TERM
postgres initdb -U postgres -A trust -E UTF8 --no-locale --no-sync
postgres pg_ctl -w -l "$cluster/log" -o "-h 127.0.0.1 -p $port -k $cluster" start

TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" npx jest "$@" --selectProjects server
