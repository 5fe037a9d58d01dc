// A real file system of a few megabytes. It is mounted in a namespace of its own, so it goes when this process does.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const mounting = (folder, megabytes) => [
  '--map-root-user',
  '--mount',
  'sh',
  '-c',
  `mount -t tmpfs -o size=${megabytes}m tmpfs "$0" && echo mounted && cat`,
  folder,
];

export const canMount =
  spawnSync('unshare', mounting(tmpdir(), 1)).status === 0;

export async function mountSmallDisk(megabytes) {
  const folder = fs.mkdtempSync(path.join(tmpdir(), 'small-disk-'));
  const holder = spawn('unshare', mounting(folder, megabytes));
  await once(holder.stdout, 'data');
  const root = `/proc/${holder.pid}/root${folder}`;
  const filler = path.join(root, 'filler');
  return {
    path: root,
    /** Takes all the free space but this many bytes. */
    leave(bytes) {
      fs.appendFileSync(filler, '');
      const { bavail, bsize } = fs.statfsSync(root);
      const excess = Math.floor(bavail * bsize - bytes);
      if (excess > 0) fs.appendFileSync(filler, Buffer.alloc(excess));
      else fs.truncateSync(filler, fs.statSync(filler).size + excess);
    },
    free: () => fs.rmSync(filler, { force: true }),
    async remove() {
      holder.stdin.end();
      await once(holder, 'exit');
      fs.rmdirSync(folder);
    },
  };
}
