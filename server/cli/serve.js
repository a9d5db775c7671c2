import { anyOrgExists } from '../accounts/orgs.js';
import { lockFolder } from '../db/sqlite-folder.js';
import { startApp } from '../start.js';

export async function serve(config) {
  if (!config.databaseUrl) process.once('exit', await lockFolder(config.dataDir));
  const { services, url, close } = await startApp({ config });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, close);

  const hasOrg = await anyOrgExists(services.db);
  const notes = [
    `Ready at ${url}`,
    `  Planner console  ${services.publicUrl()}/console/`,
    `  Driver app       ${services.publicUrl()}/driver/`,
    !hasOrg && 'There is no org yet. Create one with: route-manager org create --help',
    !config.publicUrl && 'PUBLIC_URL is not set, so tracking links work on this machine only.',
    !services.mailConfigured && 'SMTP_URL is not set, so customers get no email.',
  ];
  console.log(notes.filter(Boolean).join('\n'));
}
