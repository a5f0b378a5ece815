import type { ReadOnlyRule } from '../types';

export const FILE_QUERIES: ReadOnlyRule[] = [
  {
    programs: `ls dir vdir exa eza lsd stat du df duf dust pwd cd pushd popd dirs realpath readlink basename
      dirname namei getfacl getfattr getcap lsattr locate plocate mlocate mdfind mdls zipinfo cksum sum md5
      md5sum sha1sum sha224sum sha256sum sha384sum sha512sum shasum b2sum readelf nm size`,
  },
  { programs: 'find', forbiddenOptions: '-delete -fprint -fprint0 -fprintf -fls' },
  { programs: 'fd', forbiddenOptions: '-x -X --exec --exec-batch' },
  { programs: 'tree', forbiddenOptions: '-o -R' },
  { programs: 'file', forbiddenOptions: '-C --compile' },
  { programs: 'ncdu', requiredOptions: '-r', forbiddenOptions: '-o -O' },
  {
    programs: 'tar',
    requiredOptions: '-t --list',
    allowedOptions: '-t -f -v -z -j -J --list --file --verbose --gzip --zstd --wildcards',
    when: ({ args }) => args[0].startsWith('-'),
  },
  {
    programs: 'tar',
    allowedOptions: '',
    when: ({ args }) => /^[vzjJ]{0,3}t[vzjJf]{0,4}$/.test(args[0]),
  },
  { programs: 'unzip', requiredOptions: '-l -t -p -v -Z', allowedOptions: '-l -t -p -v -Z -q' },
  {
    programs: 'gzip gunzip bzip2 bunzip2 xz unxz zstd',
    requiredOptions: '-c -l -t --stdout --list --test',
    allowedOptions: '-c -l -t -d -v -q -k -1 -9 --stdout --list --test --decompress',
  },
  { programs: '7z 7za', subcommands: 'l|t' },
];
