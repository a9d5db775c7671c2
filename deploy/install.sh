#!/bin/bash
# Sets up a Debian server that has Caddy, and this package in /opt/route-manager: a user, settings, the service, HTTPS
# and a nightly backup. A second run keeps the settings and the data.
set -euo pipefail
cd "$(dirname "$0")"

refuse() { echo "$1" >&2 && exit 1; }
host=${1:-}
[[ $host =~ ^[A-Za-z0-9][A-Za-z0-9.-]*$ ]] || refuse "Give the server's host name, such as: install.sh routes.example.com"
[ "$(id -u)" = 0 ] || refuse 'Run this as root.'
[ -d /etc/caddy ] || refuse 'Install Caddy first: apt-get install caddy'
[ -x /opt/route-manager/node_modules/.bin/route-manager ] || refuse 'Install the package in /opt/route-manager first.'
with_host() { sed "s/routes\.example\.com/$host/" "$1"; }

id route-manager &>/dev/null || useradd --system --user-group --home-dir /var/lib/route-manager --shell /usr/sbin/nologin route-manager
install -d -m 700 -o route-manager -g route-manager /var/lib/route-manager /var/backups/route-manager
install -m 755 route-manager route-manager-backup /usr/local/bin/
install -m 644 ./*.service ./*.timer /etc/systemd/system/

if [ ! -e /etc/route-manager.env ]; then
  with_host Caddyfile | install -m 644 --backup=numbered /dev/stdin /etc/caddy/Caddyfile
  with_host route-manager.env | install -m 640 -g route-manager /dev/stdin /etc/route-manager.env
fi
grep -qF "https://$host" /etc/route-manager.env ||
  refuse "This server has another host name. To change it, edit /etc/route-manager.env and /etc/caddy/Caddyfile."

# Debian's own service leaves Caddy down after a crash.
printf '[Service]\nRestart=on-failure\nRestartSec=5\n' | install -D -m 644 /dev/stdin /etc/systemd/system/caddy.service.d/restart.conf

systemctl daemon-reload
systemctl enable caddy route-manager route-manager-backup.timer
systemctl restart caddy route-manager route-manager-backup.timer
echo "Set up https://$host/console/. The settings are in /etc/route-manager.env."
