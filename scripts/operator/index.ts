import { program } from 'commander';
import { LOCALES } from '../../src/domain/locale';
import { runMain } from '../runMain';
import {
  changeUserAccess,
  changeWorkgroupAccess,
  createUser,
  createWorkgroup,
  printPasswordLink,
  printUsers,
  printWorkgroups,
} from './accountCommands';
import { connectToProject } from './connectToProject';
import { loadEncyclopaedia } from './loadEncyclopaedia';

program
  .name('npm run operator --')
  .description("Manages Keelson's workgroups, accounts and encyclopaedia.")
  .option(
    '--project <id>',
    'Firebase project; an id that starts with "demo-" uses the emulators',
    'demo-keelson',
  )
  .hook('preAction', () => connectToProject(program.opts<{ project: string }>().project));

program
  .command('create-workgroup')
  .description(
    "create a workgroup with its default board and first admin, and print the admin's password link",
  )
  .requiredOption('--name <name>', 'company name')
  .requiredOption('--country <code>', 'ISO 3166-1 alpha-2, such as IT')
  .requiredOption('--admin-name <name>')
  .requiredOption('--admin-email <email>')
  .option('--locale <locale>', LOCALES.join(', '), 'en')
  .action(createWorkgroup);

program
  .command('create-user')
  .description('create a user and print their password link')
  .requiredOption('--workgroup <id>')
  .requiredOption('--name <name>')
  .requiredOption('--email <email>')
  .option('--role <role>', 'admin or member', 'member')
  .option('--locale <locale>', LOCALES.join(', '), 'en')
  .action(createUser);

program
  .command('activate-user <email>')
  .description("lift the operator's deactivation of a user")
  .action((email: string) => changeUserAccess(email, true));

program
  .command('deactivate-user <email>')
  .description('end access for a user; no admin can restore it')
  .action((email: string) => changeUserAccess(email, false));

program
  .command('activate-workgroup <id>')
  .description('restore access for a workgroup')
  .action((id: string) => changeWorkgroupAccess(id, true));

program
  .command('deactivate-workgroup <id>')
  .description('end access for all its users, and stop its feeds and website API')
  .action((id: string) => changeWorkgroupAccess(id, false));

program
  .command('password-link <email>')
  .description('print a link with which a user sets a new password')
  .action(printPasswordLink);

program.command('list-workgroups').description('list all workgroups').action(printWorkgroups);

program
  .command('list-users <workgroupId>')
  .description("list a workgroup's users")
  .action(printUsers);

program
  .command('load-encyclopaedia <file>')
  .description('add or replace encyclopaedia entries from a CSV file')
  .action(loadEncyclopaedia);

runMain(async () => {
  await program.parseAsync();
});
