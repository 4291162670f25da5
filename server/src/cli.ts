#!/usr/bin/env node
import manifest from '../../package.json' with { type: 'json' };
import { exitWithError, serveUntilStopped } from './server';
import { readSettings, SetupError } from './settings';

const USAGE = `Usage: social-plans [--help | --version]

Serves the API and the web app. The main settings, from the environment:
  PORT, HOST     where to listen (4400, 127.0.0.1)
  DATA_DIR       the folder for the SQLite file and photos (./data)
  DATABASE_URL   a postgres:// URL, to use PostgreSQL instead
  PUBLIC_URL     the address that links use`;

async function run(argument: string | undefined): Promise<void> {
  if (argument === undefined) await serveUntilStopped(readSettings(process.env));
  else if (argument === '--help' || argument === '-h') console.log(USAGE);
  else if (argument === '--version') console.log(manifest.version);
  else throw new SetupError(`Unknown argument: ${argument}\n\n${USAGE}`);
}

run(process.argv[2]).catch(exitWithError);
