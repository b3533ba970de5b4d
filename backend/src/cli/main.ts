import { Command, Option } from 'commander';
import { VERSION } from '../paths';
import { complain } from './complain';

// Each command is imported when it runs, so that none pays for another's libraries.
const program = new Command('shelf-audit')
  .version(VERSION)
  .description('Shelf photos in, planogram verdicts out.');

program
  .command('analyse')
  .description('find, name and score the facings in shelf photos')
  .argument('<photo...>', 'JPEG, PNG, WebP or HEIC')
  .requiredOption(
    '--catalog <dir>',
    'reference pictures as <code>/*.jpg or <code>.jpg, and optionally skus.csv',
  )
  .option('--planogram <file>', 'CSV or XLSX with the columns code, tier and facings')
  .option(
    '--threshold <percent>',
    "the compliance needed to pass (default: the planogram's, or 80)",
  )
  .addOption(
    new Option('--tiers-from <end>', "where the planogram's tier 1 is")
      .choices(['top', 'bottom'])
      .default('top'),
  )
  .option('--overlay <dir>', 'write each photo there with its boxes drawn')
  .option('--json', 'print one JSON line for each photo')
  .action(async (photos, options) => (await import('./analyse')).analyse(photos, options));

program
  .command('serve')
  .description('run the API, the app, the console and the analysis')
  .option('--demo', 'create the demo organisation if there is none')
  .addOption(
    new Option('--role <role>', 'run only a part; needs DATABASE_URL')
      .choices(['all', 'api', 'worker'])
      .default('all'),
  )
  .action(async (options) => (await import('./serve')).serve(options));

program
  .command('create-org')
  .description(
    'create an organisation and its first administrator, whose password is ADMIN_PASSWORD or else random',
  )
  .argument('<name>', "the organisation's name")
  .requiredOption('--admin-email <email>', 'what the administrator signs in with')
  .option('--admin-name <name>', "the administrator's name", 'Administrator')
  .action(async (name, options) => (await import('./accounts')).createOrg(name, options));

program
  .command('set-password')
  .description("set a user's password to NEW_PASSWORD, or else a random one")
  .argument('<email>')
  .action(async (email) => (await import('./accounts')).setPassword(email));

program
  .command('backup')
  .description('copy the database and the media into a new folder')
  .argument('<dir>')
  .action(async (dir) => (await import('./backup')).runBackup(dir));

program
  .command('restore')
  .description('load a backup into an empty DATA_DIR or DATABASE_URL')
  .argument('<dir>')
  .action(async (dir) => (await import('./backup')).runRestore(dir));

try {
  await program.parseAsync();
} catch (error) {
  complain(error);
  process.exit();
}
