import { cleanEnv, num, port, str, url } from 'envalid';

/** Returns the validated settings. Exits with a report if one is missing or malformed. */
export function loadConfig(environment) {
  return cleanEnv(environment, {
    DATABASE_URL: str({ example: 'postgres://toli:password@localhost:5432/toli' }),
    SMTP_URL: url({ example: 'smtps://user:password@mail.example.com' }),
    MAIL_FROM: str({ example: 'Toli <hello@example.com>' }),
    PUBLIC_URL: url({ desc: 'The origin at which phones and browsers reach this server' }),
    PORT: port({ default: 4000 }),
    TRUSTED_PROXY_COUNT: num({ default: 0, desc: 'Reverse proxies in front of this server' }),
    LOG_LEVEL: str({ default: 'info', choices: ['debug', 'info', 'warn', 'error', 'silent'] }),
  });
}
