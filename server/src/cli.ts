#!/usr/bin/env node
import manifest from '../../package.json' with { type: 'json' };
import { resetLinkFor } from './identities/resetCommand';
import { exitWithError, serveUntilStopped } from './server';
import { readSettings, SetupError } from './settings';

const USAGE = `Usage: social-plans [--help | --version]
       social-plans reset-password <email>

Serves the API and the web app. The main settings, from the environment:
  PORT, HOST     where to listen (4400, 127.0.0.1)
  DATA_DIR       the folder for the SQLite file and photos (./data)
  DATABASE_URL   a postgres:// URL, to use PostgreSQL instead
  PUBLIC_URL     the address that links use
  SMTP_URL       a mail server, for password reset links

reset-password prints a one-time link that sets a new password. Give it the server's settings.`;

async function run([argument, email]: string[]): Promise<void> {
  if (argument === undefined) await serveUntilStopped(readSettings(process.env));
  else if (argument === '--help' || argument === '-h') console.log(USAGE);
  else if (argument === '--version') console.log(manifest.version);
  else if (argument === 'reset-password' && email)
    console.log(await resetLinkFor(readSettings(process.env), email));
  else if (argument === 'reset-password') throw new SetupError('Usage: social-plans reset-password <email>');
  else throw new SetupError(`Unknown argument: ${argument}\n\n${USAGE}`);
}

run(process.argv.slice(2)).catch(exitWithError);
