import fc from 'fast-check';
import '../../dev/testing/seed-properties';

export const awkwardText = fc.oneof(
  fc.constantFrom('', '\0', 'a\0bc', '-1', '1e9', '9'.repeat(15), '9'.repeat(30), "'; --", '..'),
  fc.constantFrom('__proto__', 'constructor', 'a\r\nb: c', '{}', '\\', 'x'.repeat(2000)),
  fc.string({ unit: 'binary' }),
);
export const awkwardValue = fc.oneof(
  awkwardText,
  fc.constantFrom('\ud800abc', 2 ** 53, 0.5, null, undefined),
  fc.array(awkwardText),
  fc.jsonValue(),
);
export const awkwardInAddress = fc.oneof(
  awkwardText.map(encodeURIComponent),
  fc.constantFrom('%', '%E0%A4', '%C0%AF', '%ED%A0%80', '%2F', '%25E0', '\\', '[id]', '/', '&&='),
);
export const awkwardInHeader = fc.string();

export const mostly = (right, awkward) =>
  fc.oneof({ arbitrary: right, weight: 3 }, { arbitrary: awkward, weight: 1 });

export const awkwardHeaders = fc.record({
  'X-Device-Id': mostly(fc.uuid(), awkwardInHeader),
  Authorization: mostly(fc.constant('Bearer token'), awkwardInHeader),
  'Content-Type': mostly(fc.constant('application/json'), awkwardInHeader),
  'Accept-Encoding': awkwardInHeader,
  'Accept-Language': awkwardInHeader,
  'If-None-Match': awkwardInHeader,
  'X-Forwarded-For': awkwardInHeader,
  Cookie: awkwardInHeader,
  Range: awkwardInHeader,
});
