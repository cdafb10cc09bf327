import { cleanEnv, EnvError, host, makeValidator, port, str } from 'envalid';

/** The error omits the value, because a URL can hold a password. */
function createUrlValidator(schemes) {
  const prefixes = schemes.map((scheme) => `${scheme}://`);
  return makeValidator((text) => {
    if (URL.canParse(text) && prefixes.some((prefix) => text.startsWith(prefix))) return text;
    throw new EnvError(`expected a URL that starts with ${prefixes.join(' or ')}`);
  });
}

const postgresUrl = createUrlValidator(['postgres', 'postgresql']);
const smtpUrl = createUrlValidator(['smtp', 'smtps']);
const httpUrl = createUrlValidator(['http', 'https']);

const nonNegativeInteger = makeValidator((text) => {
  if (/^\d+$/.test(text)) return Number(text);
  throw new EnvError(`expected a non-negative integer, received "${text}"`);
});

/** Returns the validated settings. Exits with a report if one is missing or malformed. */
export function loadConfig(environment) {
  return cleanEnv(environment, {
    DATABASE_URL: postgresUrl({ example: 'postgres://toli:password@localhost:5432/toli' }),
    SMTP_URL: smtpUrl({ example: 'smtps://user:password@mail.example.com' }),
    MAIL_FROM: str({ example: 'Toli <hello@example.com>' }),
    PUBLIC_URL: httpUrl({ desc: 'The origin at which phones and browsers reach this server' }),
    HOST: host({ default: undefined, desc: 'The address to listen on. Unset: every interface' }),
    PORT: port({ default: 4000 }),
    TRUSTED_PROXY_COUNT: nonNegativeInteger({
      default: 0,
      desc: 'Reverse proxies in front of this server',
    }),
    LOG_LEVEL: str({ default: 'info', choices: ['debug', 'info', 'warn', 'error', 'silent'] }),
  });
}
