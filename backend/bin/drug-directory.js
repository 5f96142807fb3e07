#!/usr/bin/env node
import { readdirSync } from 'node:fs';
import { program } from 'commander';
import { Refusal } from '../src/http/refusals.js';
import { InputError } from '../src/inputError.js';
import { VERSION } from '../src/version.js';

const COMMANDS = new URL('../src/commands/', import.meta.url);

program.name('drug-directory').description('The Drug Directory server and its tools.').version(VERSION);
const files = readdirSync(COMMANDS).filter((name) => !name.endsWith('.test.js'));
// A command with a file of its own name starts without loading the others.
const own = files.filter((name) => name === `${process.argv[2]}.js`);
for (const file of own.length > 0 ? own : files) {
  const { default: addCommand } = await import(new URL(file, COMMANDS));
  addCommand(program);
}

try {
  await program.parseAsync();
} catch (error) {
  // Errors of the system and the database carry a code, and name their cause better than a stack does.
  const explainsItself = error instanceof InputError || error instanceof Refusal || error.code;
  console.error(explainsItself ? `error: ${error.message || error.code}` : error);
  process.exitCode = 1;
}
