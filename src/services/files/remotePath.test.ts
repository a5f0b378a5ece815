import {
  formatRemotePath,
  isWithinDirectory,
  listAncestorPaths,
  parseTypedPath,
} from './remotePath';

test.each([
  ['/etc/nginx/', '/etc/nginx'],
  ['  /var//log\r\n', '/var/log'],
  ['\ufeff/etc\u00a0', '/etc'],
  ['"/srv/my site"', '/srv/my site'],
  ['logs', '/srv/app/logs'],
  ['../../..', '/'],
  ['~', '/home/admin'],
  ['~/.ssh', '/home/admin/.ssh'],
  ['back\\slash', '/srv/app/back\\slash'],
])('the typed path %j is %s', (text, expectedPath) => {
  expect(parseTypedPath(text, '/srv/app', '/home/admin')).toBe(expectedPath);
});

test.each([
  ['C:\\Program Files\\', '/C:/Program Files'],
  ['D:', '/D:'],
  ['..\\Public', '/C:/Users/Public'],
  ['~\\Desktop', '/C:/Users/admin/Desktop'],
])('on Windows, the typed path %j is %s', (text, expectedPath) => {
  expect(parseTypedPath(text, '/C:/Users/admin', '/C:/Users/admin')).toBe(expectedPath);
});

test.each([
  ['/C:', 'C:\\'],
  ['/C:/Users/admin', 'C:\\Users\\admin'],
  ['/etc/nginx', '/etc/nginx'],
])('%s is shown as %s', (path, expectedText) => {
  expect(formatRemotePath(path)).toBe(expectedText);
});

test('lists ancestors from the root down', () => {
  expect(listAncestorPaths('/etc/nginx')).toEqual(['/', '/etc', '/etc/nginx']);
});

test('a sibling with the same prefix is not within a directory', () => {
  expect(isWithinDirectory('/srv/site-old', '/srv/site')).toBe(false);
});
