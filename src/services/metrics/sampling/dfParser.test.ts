import { readMetricFixture } from '../../../../test/support/metrics';
import { parseFileSystems } from './dfParser';

function listMountPaths(...lines: string[]) {
  return parseFileSystems(lines.join('\n')).map(usage => usage.mountPath);
}

test.each(['df-gnu', 'df-busybox'])('finds the one disk in %s, without reserved blocks', name => {
  expect(parseFileSystems(readMetricFixture(name))).toMatchObject([
    { device: '/dev/vda', mountPath: '/', usedPct: expect.closeTo(27.67) },
  ]);
});

test('lists a device with three mounts once, and no overlay', () => {
  const output = [
    '/dev/sda1 104857600 52428800 52428800 50% /srv/bind',
    '/dev/sda1 104857600 52428800 52428800 50% /',
    '/dev/sda1 104857600 52428800 52428800 50% /home',
    'overlay 104857600 52428800 52428800 50% /var/lib/docker/overlay2/a/merged',
    'overlay 104857600 52428800 52428800 50% /var/lib/docker/overlay2/b/merged',
  ].join('\n');

  expect(parseFileSystems(output)).toMatchObject([{ mountPath: '/', totalBytes: 100 * 1024 ** 3 }]);
});

test('keeps the overlay that is the root of a container', () => {
  expect(listMountPaths('overlay 100 40 60 40% /')).toEqual(['/']);
});

test('keeps spaces in a mount path', () => {
  expect(listMountPaths('/dev/sdb1 100 40 60 40% /mnt/My Disk 2')).toEqual(['/mnt/My Disk 2']);
});

test('lists the fullest file system first', () => {
  expect(listMountPaths('/dev/a 100 10 90 10% /', '/dev/b 100 100 0 100% /var')).toEqual([
    '/var',
    '/',
  ]);
});

test.each([
  '/dev/loop3 64 64 0 100% /snap/core/1',
  '/dev/sr0 64 64 0 100% /media/cdrom',
  '/dev/root 64 64 0 100% /rom',
  'nas:/export 100 99 1 99% /mnt/nas',
  'rootfs 0 0 0 0% /',
  'proc 0 0 0 - /proc',
])('skips "%s"', line => {
  expect(listMountPaths(line)).toEqual([]);
});
