import type { RateLimit, RateLimitRule } from '../rate-limits/rate-limit-counters';

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

// A client is an IP address, which a whole office may share, so its limits are wide.
const RULES = {
  code_mails_per_client: { maxCount: 100, windowSeconds: HOUR },
  code_mails_per_email: { maxCount: 5, windowSeconds: HOUR },
  wrong_codes_per_client: { maxCount: 200, windowSeconds: HOUR },
  wrong_codes_per_email: { maxCount: 30, windowSeconds: DAY },
  wrong_passwords_per_client: { maxCount: 200, windowSeconds: 15 * MINUTE },
  wrong_passwords_per_email: { maxCount: 30, windowSeconds: 15 * MINUTE },
  // Under half of the limits per e-mail address, so that one client cannot lock the owner out.
  wrong_codes_per_email_and_client: { maxCount: 12, windowSeconds: DAY },
  wrong_passwords_per_email_and_client: { maxCount: 10, windowSeconds: 15 * MINUTE },
} satisfies Record<string, Omit<RateLimitRule, 'name'>>;

function createLimit(name: keyof typeof RULES, subject: string): RateLimit {
  return { rule: { name, ...RULES[name] }, subject };
}

export function getCodeMailLimits(email: string, client: string): RateLimit[] {
  return [createLimit('code_mails_per_client', client), createLimit('code_mails_per_email', email)];
}

export function getWrongCodeLimits(email: string, client: string): RateLimit[] {
  return [
    createLimit('wrong_codes_per_email_and_client', `${email} ${client}`),
    createLimit('wrong_codes_per_email', email),
    createLimit('wrong_codes_per_client', client),
  ];
}

/** The part of `getWrongPasswordLimits` that a password reset clears. */
export function getAccountWrongPasswordLimits(email: string, client: string): RateLimit[] {
  return [
    createLimit('wrong_passwords_per_email_and_client', `${email} ${client}`),
    createLimit('wrong_passwords_per_email', email),
  ];
}

export function getWrongPasswordLimits(email: string, client: string): RateLimit[] {
  return [...getAccountWrongPasswordLimits(email, client), createLimit('wrong_passwords_per_client', client)];
}
