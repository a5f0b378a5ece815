import { detectLanguage } from './languages';

test.each([
  ['/srv/app/main.PY', 'python'],
  ['/srv/app/Dockerfile', 'dockerfile'],
  ['/srv/app/Dockerfile.production', 'dockerfile'],
  ['/srv/app/.env', 'dotenv'],
  ['/srv/app/.env.production', 'dotenv'],
  ['/srv/app/tsconfig.json', 'jsonc'],
  ['/srv/app/compose.yml.bak', 'yaml'],
  ['/opt/nginx.conf', 'nginx'],
  ['/etc/nginx/sites-available/default', 'nginx'],
  ['/etc/nginx/sites-available/shop.example.com', 'nginx'],
  ['/etc/nginx/blocklist.json', 'json'],
  ['/var/log/nginx/access.log.1', 'log'],
  ['/etc/crontab', 'crontab'],
  ['/etc/cron.d/certbot', 'crontab'],
  ['/etc/systemd/system/orders.service', 'systemd'],
  ['/etc/systemd/system/orders.service.d/override.conf', 'systemd'],
  ['/etc/ssh/sshd_config', 'config'],
  ['/home/deploy/.bashrc', 'shell'],
  ['/C:/Users/deploy/Backup.PS1', 'powershell'],
  ['/home/deploy/notes', 'plainText'],
  ['/home/deploy/file.constructor', 'plainText'],
])('detects %s as %s', (path, expected) => {
  expect(detectLanguage(path, '')).toBe(expected);
});

test.each([
  ['#!/bin/sh', 'shell'],
  ['#! /usr/bin/python3.12 -u', 'python'],
  ['#!/usr/bin/env node', 'javascript'],
  ['#!/usr/bin/env -S LANG=C perl -w', 'perl'],
])('detects the shebang %s as %s', (shebang, expected) => {
  expect(detectLanguage('/etc/cron.daily/cleanup', `${shebang}\n`)).toBe(expected);
});
