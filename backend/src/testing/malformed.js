import fc from 'fast-check';

const LONG = 'x'.repeat(70_000);

const ODD_TEXTS = [
  ...['', ' ', '\0', 'with a \0 in the middle', 'half a \ud83d pair', '\u202e\u200b', '٠١٢', "it's 100%_\\", '*?*(['],
  ...['__proto__', 'constructor', 'null', '-1', '1.5', '1e400', '99999999999999999999', '2027-02-30', '+275760-09-13'],
  ...['00000000-0000-4000-8000-000000000000', 'AAAA', Buffer.from('a \0').toString('base64url'), LONG],
];
const ODD_VALUES = [...ODD_TEXTS, undefined, null, true, 0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308, {}, [], [null], ['']];

const JSON_TYPE = 'application/json';
const ODD_BODIES = [
  ...['', '{', 'null', '[]', '{}', '7', '"text"', '{"__proto__":{"a":1}}'].map((text) => [JSON_TYPE, text]),
  [JSON_TYPE, `${'['.repeat(50_000)}${']'.repeat(50_000)}`],
  [JSON_TYPE, Buffer.from([0x22, 0xff, 0xfe, 0x22])],
  ...['text/plain', 'image/jpeg', 'application/x-www-form-urlencoded', 'multipart/form-data', ';', undefined].map(
    (type) => [type, 'a=b'],
  ),
  ['image/jpeg', ''],
  ['multipart/form-data; boundary=b', '--b\r\nContent-Disposition: form-data; name="a"; filename="a"\r\n\r\ncut off'],
];

const ODD_HEADERS = [
  ...['', 'Bearer', 'Bearer a.b.c', 'Basic Og=='].map((authorization) => ({ authorization })),
  { 'content-length': '1' },
  { 'content-encoding': 'gzip' },
  { 'accept-language': ';q=,,*', 'accept-encoding': 'gzip;q=x, ,', accept: '/', range: 'bytes=9-1', origin: 'null' },
];

const propertiesOf = (schema = {}) => [
  ...Object.keys(schema.properties ?? {}),
  ...(schema.oneOf ?? schema.anyOf ?? []).flatMap(propertiesOf),
];

/** Every field that an OpenAPI operation names, as `[part of the request, name]`. */
function fieldsOf({ parameters = [], requestBody }) {
  const inBody = new Set(propertiesOf(requestBody?.content[JSON_TYPE]?.schema));
  return [
    ...parameters.map((parameter) => [parameter.in === 'path' ? 'params' : 'query', parameter.name]),
    ...[...inBody].map((name) => ['body', name]),
  ];
}

/** A broken escape and a repeated parameter stand beside the texts that an address can hold. */
function valuesFor(part, seed) {
  const random = fc.sample(part === 'body' ? fc.jsonValue() : fc.string({ unit: 'binary' }), { seed, numRuns: 3 });
  if (part === 'body') return [...ODD_VALUES, ...random];
  const texts = [...ODD_TEXTS, ...random];
  if (part === 'query') return texts;
  return [...texts.map((text) => encodeURIComponent(text.toWellFormed())), '%', '%E0%A4'];
}

/** Ways to spoil a valid request to `operation`. Each has a `name`, and `apply`, which returns the spoilt request. */
export function faultsFor(method, operation) {
  const fault = (name, change) => ({
    name: JSON.stringify(name).slice(0, 120),
    apply: (request) => ({ ...request, ...change(request) }),
  });
  const fields = fieldsOf(operation);
  const inQuery = fields.filter(([part]) => part === 'query');
  return [
    ...fields.flatMap(([part, name], seed) =>
      valuesFor(part, seed).map((value) =>
        fault([part, name, value], (request) => ({ [part]: { ...request[part], [name]: value } })),
      ),
    ),
    ...inQuery.map(([, name]) => fault(['repeated', name], () => ({ query: `${name}=1&${name}=%E0%A4` }))),
    ...(method === 'GET' ? [] : ODD_BODIES).map(([type, body]) =>
      fault([type, body], () => ({ body, headers: type && { 'content-type': type } })),
    ),
    fault('upload cut short', ({ body }) => Buffer.isBuffer(body) && { body: body.subarray(0, body.length / 2) }),
    ...ODD_HEADERS.map((odd) => fault(odd, ({ headers }) => ({ headers: { ...headers, ...odd } }))),
  ];
}
