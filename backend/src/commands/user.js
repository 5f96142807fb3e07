import { text } from 'node:stream/consumers';
import { displayNameSchema, loginSchema, passwordSchema, ROLES } from '@drug-directory/core/accounts';
import { endOfDay } from '@drug-directory/core/dates';
import { hasArabic } from '@drug-directory/core/text';
import { describeIssue } from '@drug-directory/core/validation';
import { Option } from 'commander';
import { z } from 'zod';
import { createUser } from '../accounts/users.js';
import { setGrantedPeriod } from '../billing/entitlement.js';
import { changeCatalogue } from '../catalogue/changeCatalogue.js';
import { inTransaction } from '../database/index.js';
import { withDatabase } from '../database/withDatabase.js';
import { InputError } from '../inputError.js';

function checked(name, schema, value, hint = '') {
  const { success, data, error } = schema.safeParse(value);
  if (!success) throw new InputError(`${name}: ${describeIssue(error.issues[0], 'en')}${hint}`);
  return data;
}

async function readPassword() {
  if (!process.stdin.isTTY) return (await text(process.stdin)).replace(/\r?\n$/, '');
  const { default: prompt } = await import('@inquirer/password');
  return prompt({ message: 'Password' });
}

function findAgency(db, name) {
  return changeCatalogue(db, { source: 'command' }, (draft) => {
    const names = { [hasArabic(name) ? 'nameAr' : 'nameEn']: name };
    if (!draft.agencies.find(names)) console.error(`No agency was named "${name}", so it is added.`);
    return draft.agencies.named(names);
  });
}

async function addUser(typedLogin, { role, agency, paidUntil, name }) {
  const login = checked('login', loginSchema, typedLogin);
  if ((role === 'official') !== Boolean(agency)) throw new InputError('--role official and --agency go together.');
  if (paidUntil) checked('--paid-until', z.iso.date(), paidUntil, ' Write it as 2027-12-31.');
  // Other users see the name, so it must not give the login away.
  const displayName = checked('--name', displayNameSchema, name ?? role[0].toUpperCase() + role.slice(1));
  const password = checked('password', passwordSchema, await readPassword());

  await withDatabase((db) =>
    inTransaction(db, async (trx) => {
      const agencyId = agency ? (await findAgency(trx, agency)).id : null;
      const user = await createUser(trx, { login, password, displayName, role, agencyId });
      if (paidUntil) await setGrantedPeriod(trx, user.id, endOfDay(paidUntil));
    }),
  );
  console.log(`Added ${login} as ${role}.`);
}

export default (program) =>
  program
    .command('user')
    .description('manage accounts')
    .command('add')
    .description('add an account; the password comes from a prompt or standard input')
    .argument('<login>', 'a phone number or an e-mail address')
    .addOption(new Option('--role <role>', 'what the account may do').choices(ROLES).default('reader'))
    .option('--agency <name>', "an official's agency")
    .option('--paid-until <date>', 'the last paid day, as 2027-12-31')
    .option('--name <name>', 'the name that other users see')
    .action(addUser);
