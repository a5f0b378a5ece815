import { format } from 'date-fns/format';
import { DEMO_USERNAME } from '../demoHosts';
import type { DemoMachine } from '../DemoMachine';
import { BINARY_CONTENT } from './systemFiles';

const NGINX_CONFIG = `user www-data;
worker_processes auto;
pid /run/nginx.pid;

events {
  worker_connections 768;
}

http {
  include /etc/nginx/mime.types;
  sendfile on;
  gzip on;

  server {
    listen 443 ssl http2;
    server_name shop.example.com;
    include conf.d/tls.conf;
    add_header X-Frame-Options "DENY";

    # Orders API
    location /api/ {
      proxy_pass http://127.0.0.1:8080;
      proxy_set_header Host $host;
      proxy_read_timeout 30s;
    }

    # Static assets
    location /assets/ {
      root /var/www/shop;
      expires 30d;
    }
  }

  include /etc/nginx/sites-enabled/*;
}
`;

export const SHOP_SITE_PATH = '/etc/nginx/sites-enabled/shop.conf';

/** Its misspelled directive makes `nginx -t` fail on web-02. */
const BROKEN_SHOP_SITE = `server {
  listen 8443 ssl;

  location / {
    proxy_pass http://127.0.0.1:8080;
    proxy_read_timout 30s;
  }
}
`;

const TLS_CONFIG = `ssl_certificate /etc/letsencrypt/live/shop.example.com/fullchain.pem;
ssl_certificate_key /etc/letsencrypt/live/shop.example.com/privkey.pem;
ssl_protocols TLSv1.2 TLSv1.3;
`;

const REDIRECT_SITE = `server {
  listen 80 default_server;
  return 301 https://$host$request_uri;
}
`;

const MIME_TYPES = `types {
  text/html               html htm;
  text/css                css;
  application/javascript  js;
  application/json        json;
  image/png               png;
  image/svg+xml           svg;
  font/woff2              woff2;
}
`;

const PROXY_PARAMS = `proxy_set_header Host $http_host;
proxy_set_header X-Real-IP $remote_addr;
proxy_set_header X-Forwarded-For $proxy_add_x_forwarded_for;
proxy_set_header X-Forwarded-Proto $scheme;
`;

const RENEWAL_SCRIPT = `#!/usr/bin/env bash
set -euo pipefail

# Renews each certificate that expires within 30 days, then reloads nginx.
for domain in shop.example.com api.example.com; do
  if ! certbot renew --cert-name "$domain" --quiet; then
    echo "Could not renew $domain" >&2
    exit 1
  fi
done

nginx -t && systemctl reload nginx
`;

const INDEX_PAGE = `<!doctype html>
<html lang="en">
  <head>
    <title>Shop</title>
    <script src="/assets/app.4f1c9e.js" defer></script>
  </head>
  <body>
    <main id="app"></main>
  </body>
</html>
`;

const ACCESS_LOG_LINE_COUNT = 240;
const REQUEST_INTERVAL_MS = 3500;

function buildAccessLog(isApiDown: boolean): string {
  const requests = [
    ['192.0.2.114', '"GET /assets/app.4f1c9e.js HTTP/2.0" 200 48213'],
    ['192.0.2.203', '"GET /robots.txt HTTP/1.1" 404 162'],
    ['192.0.2.114', `"POST /api/orders HTTP/2.0" ${isApiDown ? '502 166' : '201 412'}`],
  ];
  const lines = Array.from({ length: ACCESS_LOG_LINE_COUNT }, (_, index) => {
    const [address, request] = requests[index % requests.length];
    const requestedAt = Date.now() - (ACCESS_LOG_LINE_COUNT - index) * REQUEST_INTERVAL_MS;
    return `${address} - - [${format(requestedAt, 'dd/MMM/yyyy:HH:mm:ss xx')}] ${request}\n`;
  });
  return lines.join('');
}

function buildBlocklist(): string {
  const entries = Array.from({ length: 2400 }, (_, index) => ({
    network: `2001:db8:${(0x1000 + index).toString(16)}::/48`,
    reason: index % 3 === 0 ? 'login attempts' : 'scraping',
  }));
  return `${JSON.stringify(entries, null, 2)}\n`;
}

export function addNginxFiles(machine: DemoMachine): void {
  const owner = DEMO_USERNAME;
  const siteDirectory = { owner, mode: 0o775, ageHours: 4.7 };
  machine.addDirectory('/etc/nginx', { group: DEMO_USERNAME, mode: 0o775, ageHours: 1.5 });
  machine.addFile('/etc/nginx/conf.d/tls.conf', TLS_CONFIG, { ageHours: 51 });
  machine.addDirectory('/etc/nginx/sites-available', siteDirectory);
  machine.addDirectory('/etc/nginx/sites-enabled', siteDirectory);
  machine.addFile('/etc/nginx/sites-available/redirect.conf', REDIRECT_SITE, { owner });
  if (machine.host.name === 'web-02') {
    machine.addFile(SHOP_SITE_PATH, BROKEN_SHOP_SITE, { owner });
  }
  // The second link is broken on purpose.
  for (const name of ['redirect.conf', 'staging.conf']) {
    machine.addSymlink(`/etc/nginx/sites-enabled/${name}`, `../sites-available/${name}`, { owner });
  }
  machine.addFile('/etc/nginx/blocklist.json', buildBlocklist(), {
    owner: 'www-data',
    ageHours: 8.5,
  });
  machine.addFile('/etc/nginx/geo-city.mmdb', BINARY_CONTENT, {
    owner: 'www-data',
    virtualSize: 61_027_123,
    ageHours: 155,
  });
  machine.addFile('/etc/nginx/mime.types', MIME_TYPES);
  machine.addFile('/etc/nginx/nginx.conf', NGINX_CONFIG, { owner, mode: 0o664, ageHours: 1.5 });
  machine.addFile('/etc/nginx/proxy_params', PROXY_PARAMS);
  machine.addFile('/etc/nginx/renew-certs.sh', RENEWAL_SCRIPT, {
    owner,
    mode: 0o750,
    ageHours: 480,
  });
  machine.addDirectory('/var/www');
  machine.addFile('/var/www/shop/index.html', INDEX_PAGE, { owner: 'www-data', ageHours: 30 });
  machine.addFile('/var/log/nginx/access.log', buildAccessLog(machine.host.hasIncident), {
    owner: 'www-data',
    group: 'adm',
    mode: 0o640,
    ageHours: 0,
  });
}
