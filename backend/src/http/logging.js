const framesOf = (stack = '') => stack.split('\n').filter((line) => /^\s+at /.test(line));

/**
 * Logs hold no secrets and nothing that users wrote. A request is its route's pattern, since a query can be a search.
 * An error leaves out its other fields, where a database or an HTTP client puts the values that it was given.
 */
export const loggerOptions = ({ LOG_LEVEL }) => ({
  level: LOG_LEVEL,
  serializers: {
    req: ({ method, routeOptions }) => ({ method, route: routeOptions?.url }),
    err: ({ name, code, message, stack }) => ({ name, code, message, stack: framesOf(stack) }),
  },
});
