// Loaded into a server under test. Past the cap an allocation fails. Only Linux has prlimit; elsewhere this does nothing.
import { spawnSync } from 'node:child_process';
import process from 'node:process';

// V8 reserves gigabytes of addresses that it never uses, so the limit is on writable memory and not on addresses.
spawnSync('prlimit', [`--pid=${process.pid}`, `--data=${process.env.CAP_BYTES}`]);
