import { sql } from '../../platform/database/index.js';
import { OperatorError } from '../../platform/errors.js';
import { accountFor, readEmailArgument } from './accounts.js';

export async function applyConfiguredModerators({ db, config, print }) {
  const listed = sql`(email = any (${config.moderatorEmails}::text[])) is true`;
  await db.rows(sql`update members set configured_moderator = ${listed} where configured_moderator <> (${listed})`);

  if (config.moderatorEmails.length > 0) return;
  if (await db.row(sql`select id from members where role = 'moderator' and status <> 'deleted' limit 1`)) return;
  const command = process.env.npm_lifecycle_event ? 'npm run cli --' : 'naturist-community';
  print(`There is no moderator yet. Appoint one with: ${command} moderator <email>`);
}

export const moderatorCommand = {
  declare: (command) =>
    command.description('appoint a moderator').argument('<email>').option('--remove', 'take the role away'),

  async run(context, { email: typed, remove }) {
    const email = readEmailArgument(typed);
    if (!remove) await accountFor(context, email);
    const member = await context.db.row(sql`
      update members set appointed_moderator = ${!remove} where email = ${email} returning id, role`);
    if (!member) throw new OperatorError(`No account has the address ${email}.`);
    if (remove && member.role === 'moderator') {
      throw new OperatorError(`${email} is listed in MODERATOR_EMAILS. Remove it there and restart the server.`);
    }
    context.live.accessChanged(member.id);
    context.print(remove ? `${email} is no longer a moderator.` : `${email} is now a moderator.`);
  },
};
