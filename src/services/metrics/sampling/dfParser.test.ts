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

test('lists btrfs subvolumes on LVM once', () => {
  const columns = '/dev/mapper/vg--data-root 100 40 58 41%';

  expect(listMountPaths(`${columns} /`, `${columns} /.snapshots`)).toEqual(['/']);
});

test('lists / once where rootfs precedes the root device', () => {
  const output = 'rootfs 100 40 60 40% /\n/dev/root 100 40 60 40% /';

  expect(parseFileSystems(output)).toMatchObject([{ device: '/dev/root' }]);
});

test('adds up the ZFS datasets that share a pool', () => {
  const output = [
    'tank 10 0 10 0% /tank',
    'tank/media 55 45 10 82% /tank/media',
    'tank/backups 55 45 10 82% /tank/backups',
  ].join('\n');

  expect(parseFileSystems(output)).toMatchObject([
    { mountPath: '/tank', totalBytes: 100 * 1024, usedPct: 90 },
  ]);
});

test('lists a ZFS dataset with a quota separately', () => {
  expect(listMountPaths('tank 50 0 50 0% /tank', 'tank/mail 10 9 1 90% /tank/mail')).toEqual([
    '/tank/mail',
    '/tank',
  ]);
});

test('keeps a writable loop device that is full', () => {
  expect(listMountPaths('/dev/loop2 100 95 0 100% /var/lib/docker')).toEqual(['/var/lib/docker']);
});

test('reads CRLF line endings', () => {
  expect(listMountPaths('/dev/sda1 100 40 60 40% /\r', '')).toEqual(['/']);
});

test.each([
  'composefs 7680 7680 0 100% /',
  'dev 100 0 100 0% /dev',
  'run 100 1 99 1% /run',
  '/dev/fuse 131072 32 131040 1% /etc/pve',
  'tank/mail@daily 100 100 0 100% /tank/mail/.zfs/snapshot/daily',
  '/dev/dm-3 100 40 60 40% /var/lib/docker/devicemapper/mnt/3f2a',
  '/dev/loop3 64 64 0 100% /snap/core/1',
  '/dev/sr0 64 64 0 100% /media/cdrom',
  '/dev/root 64 64 0 100% /rom',
  'nas:/export 100 99 1 99% /mnt/nas',
  'rootfs 0 0 0 0% /',
  'proc 0 0 0 - /proc',
])('skips "%s"', line => {
  expect(listMountPaths(line)).toEqual([]);
});
