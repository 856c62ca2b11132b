import { networkInterfaces } from 'node:os';
import { run, runScript, ScriptError, stopChildren } from './lib/processes.js';
import { build, install, runServer } from './lib/steps.js';

/** Home and office networks come before Docker's and VPNs' ranges. */
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

function findNetworkAddress() {
  const addresses = Object.values(networkInterfaces()).flatMap((list = []) =>
    list.map(({ address }) => address),
  );
  const [found] = PRIVATE_RANGES.flatMap((range) =>
    addresses.filter((address) => range.test(address)),
  );
  if (found) return found;
  throw new ScriptError(
    "Found no local network. Join the phone's Wi-Fi, or set HOST to this computer's address.",
  );
}

await runScript(async () => {
  const host = process.env.HOST || findNetworkAddress();
  const url = `http://${host}:${process.env.PORT || 3000}`;
  await install();
  await build();

  console.error(`Serving to everyone on this network at ${url}`);
  const services = [runServer({ env: { HOST: host } })];
  if (!process.argv.includes('--browser')) {
    const metro = run(['pnpm', '-C', 'frontend', 'dev'], {
      env: {
        EXPO_PUBLIC_API_URL: url,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
        PORT: undefined,
        HOST: undefined,
      },
    });
    services.push(metro.then(({ code }) => code));
  }
  const code = await Promise.race(services);
  stopChildren('SIGTERM');
  return code;
});
