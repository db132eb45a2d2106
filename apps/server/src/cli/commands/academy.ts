import { Command } from 'commander';
import { OperatorError } from '../../operator-error.ts';

export const academyCommand = new Command('academy').description('manage academies');

academyCommand
  .command('create')
  .description('create an academy, and make a signed-up user its administrator')
  .argument('<NAME>', 'the name that guardians see in every message')
  .requiredOption('--admin <CODE>', 'the link code that the app shows after signing up')
  .action(async (typedName: string, { admin }: { admin: string }) => {
    const [{ ApiError }, { Name }, { linkStaff }, { createAcademy }, { openExistingSite }] =
      await Promise.all([
        import('@pickup/core/api-error'),
        import('@pickup/core/contract/fields'),
        import('@pickup/core/contract/staff'),
        import('../../features/accounts/index.ts'),
        import('../site.ts'),
      ]);
    const name = Name.safeParse(typedName);
    if (!name.success) throw new OperatorError(`NAME: ${name.error.issues[0]?.message ?? ''}`);
    const code = linkStaff.body.safeParse({ linkCode: admin });
    if (!code.success) throw new OperatorError(`CODE: ${code.error.issues[0]?.message ?? ''}`);

    await using site = await openExistingSite();
    const academy = { name: name.data, ...code.data, at: new Date() };
    const user = await createAcademy(site.database, academy).catch((error: unknown) => {
      throw error instanceof ApiError ? new OperatorError(error.message) : error;
    });
    console.log(`Created ${academy.name}. Its administrator is ${user.name} <${user.email}>.`);
  });
