import { Argument, type Command } from 'commander';

import { DATA_OPTION, type DataOption } from './options';

async function serve({
  port,
  data,
}: DataOption & { port?: string }): Promise<void> {
  const { startServer } = await import('../start');
  const env = {
    ...process.env,
    ...(port && { PORT: port }),
    ...(data && { DATA_DIR: data }),
  };
  const { services, stop } = await startServer({ env });
  let isStopping = false;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      isStopping = true;
      void stop().finally(() => process.exit());
    });
  }
  const delivery = process.env.SMTP_URL
    ? 'arrive by e-mail'
    : 'are printed here, as no mail server is set';
  console.log(`Home Equipment Tracker is at ${services.publicUrl()}`);
  console.log(
    `To sign in, open it and enter your e-mail address. The link and code ${delivery}.`,
  );
  console.log(`Its data folder is ${services.folder.path}`);
  await services.reader.warmUp().catch((error: Error) => {
    if (!isStopping) console.error(error.message);
  });
}

async function setPlan(
  email: string,
  plan: string,
  { data }: DataOption,
): Promise<void> {
  const { grantPlan } = await import('@home-equipment/data/api/operator');
  const { asOperator } = await import('./operator-call');
  const { user, isNewAccount } = await asOperator(data, async call =>
    grantPlan.response.parse(
      await (await call(grantPlan, { email, plan })).json(),
    ),
  );
  console.log(
    `${user.email}${isNewAccount ? ', a new account,' : ''} is on the ${user.plan} plan.`,
  );
}

export function addServerCommands(program: Command): void {
  program
    .command('serve')
    .description('run the server and its web app')
    .option('--port <number>', 'the port (default: PORT, or 4280)')
    .option(...DATA_OPTION)
    .action(serve);
  program
    .command('plan')
    .description("set an account's plan")
    .argument('<email>')
    .addArgument(new Argument('<plan>').choices(['free', 'pro', 'fleet']))
    .option(...DATA_OPTION)
    .action(setPlan);
}
