// Loaded into a server under test, and so into the process in which it shrinks a photo. Notes their resident MB.
import { appendFileSync } from 'node:fs';
import process from 'node:process';
import { setInterval } from 'node:timers';

const who = process.execArgv.includes('--eval') ? 'decoder' : 'server';
const note = (bytes) => appendFileSync(process.env.PEAK_FILE, `${who} ${Math.round(bytes / 2 ** 20)}\n`);
let highest = process.resourceUsage().maxRSS;

setInterval(() => {
  // A peak between two samples shows only as a rise of the all-time high.
  const { maxRSS } = process.resourceUsage();
  note(maxRSS > highest ? maxRSS * 1024 : process.memoryUsage.rss());
  highest = maxRSS;
}, 20).unref();
process.on('exit', () => note(0));
