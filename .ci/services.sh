# Sourced by .ci/run. Installs what is missing of PostgreSQL, Firefox, WebKit, nginx, Caddy and their tools (Debian), and
# SeaweedFS (conda-forge).
# Starts PostgreSQL and SeaweedFS on loopback in a temporary folder, and stops them when the shell exits.
POSTGRES_PORT=${POSTGRES_PORT:-15432}
S3_PORT=${S3_PORT:-18333}
services=$(mktemp -d)
chmod 755 "$services"

as_root=()
[ "$(id -u)" = 0 ] || as_root=(sudo)
# PostgreSQL refuses to run as root.
as_postgres=()
[ "$(id -u)" != 0 ] || as_postgres=(runuser -u postgres --)

PATH=$PATH:/usr/sbin
missing=()
compgen -G '/usr/lib/postgresql/*/bin/initdb' >/dev/null || missing+=(postgresql)
for program in nginx caddy firefox-esr openssl; do command -v "$program" >/dev/null || missing+=("$program"); done
command -v WebKitWebDriver >/dev/null || missing+=(webkit2gtk-driver)
command -v xvfb-run >/dev/null || missing+=(xvfb xauth)
command -v systemd-analyze >/dev/null || missing+=(systemd)
if [ ${#missing[@]} -gt 0 ]; then
  "${as_root[@]}" apt-get update -qq
  "${as_root[@]}" env DEBIAN_FRONTEND=noninteractive apt-get install -y -qq "${missing[@]}"
  # Debian starts a web server as it installs it. The checks start their own, on loopback.
  for program in nginx caddy; do
    [[ ! -d /run/systemd/system || " ${missing[*]} " != *" $program "* ]] || "${as_root[@]}" systemctl disable --now "$program"
  done
fi
postgres_bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)

weed=$(command -v weed || echo "${XDG_CACHE_HOME:-$HOME/.cache}/route-manager/seaweedfs/bin/weed")
[ -x "$weed" ] || micromamba create -y -q -p "${weed%/bin/weed}" -c conda-forge seaweedfs

pg_ctl=(env -C / "${as_postgres[@]}" "$postgres_bin/pg_ctl" -s -D "$services/postgres" -l "$services/postgres/log")
stop_services() {
  "${pg_ctl[@]}" stop -m immediate || true
  [ -z "${weed_pid:-}" ] || { kill -KILL "$weed_pid" && wait "$weed_pid" 2>/dev/null; } || true
  rm -rf "$services"
}
trap stop_services EXIT

mkdir "$services/postgres" "$services/s3"
[ "$(id -u)" != 0 ] || chown postgres "$services/postgres"
env -C / "${as_postgres[@]}" "$postgres_bin/initdb" -A trust -U postgres -E UTF8 -D "$services/postgres" >/dev/null
"${pg_ctl[@]}" start -o "-p $POSTGRES_PORT -k $services/postgres -c listen_addresses=127.0.0.1 -c max_connections=300"

cat >"$services/s3.json" <<'JSON'
{ "identities": [{ "name": "tests", "credentials": [{ "accessKey": "tests", "secretKey": "tests-secret" }], "actions": ["Admin"] }] }
JSON
"$weed" server -dir="$services/s3" -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false \
  -master.port=$((S3_PORT + 1)) -volume.port=$((S3_PORT + 2)) -filer.port=$((S3_PORT + 3)) -master.volumeSizeLimitMB=64 \
  -volume.max=50 -s3 -s3.port.iceberg=0 -s3.port="$S3_PORT" -s3.config="$services/s3.json" >"$services/s3.log" 2>&1 &
weed_pid=$!

POSTGRES_URL="postgres://postgres@127.0.0.1:$POSTGRES_PORT/postgres"
export TEST_DATABASE_RESTART="${pg_ctl[*]} restart -m fast"
export TEST_S3_URL="http://tests:tests-secret@127.0.0.1:$S3_PORT"
