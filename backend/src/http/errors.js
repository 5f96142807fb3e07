import { describeIssue } from '@drug-directory/core/validation';
import { ZodError } from 'zod';
import { Refusal, serverFault, tooLarge, unreadable } from './refusals.js';

/** Whichever of the two the header names first. */
const languageOf = (request) => /\b(ar|en)\b/i.exec(request.headers['accept-language'])?.[1].toLowerCase() ?? 'en';

function invalidInput({ issues }, language) {
  const fields = Object.fromEntries(issues.map((issue) => [issue.path.join('.'), describeIssue(issue, language)]));
  const message = Object.entries(fields)
    .map(([field, problem]) => (field ? `${field}: ${problem}` : problem))
    .join(' ');
  return new Refusal(422, 'invalid', { [language]: message }, { fields });
}

function toRefusal(error, language) {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError && error.validationContext) return invalidInput(error, language);
  if (error.statusCode === 413) return tooLarge();
  return error.statusCode >= 400 && error.statusCode < 500 ? unreadable() : serverFault();
}

export function sendError(error, request, reply) {
  const language = languageOf(request);
  const { statusCode, code, messages, details } = toRefusal(error, language);
  if (statusCode === 500) request.log.error({ req: request, err: error }, 'A request failed.');
  return reply.code(statusCode).send({ code, message: messages[language], ...details });
}
