const DATE_KEY = '$date';

/** Like `JSON.stringify`, but Dates survive `deserialize`, and `omittedKeys` are left out. */
export function serialize(value: unknown, omittedKeys: string[] = []): string {
  return JSON.stringify(value, function (this: Record<string, unknown>, key, jsonValue: unknown) {
    if (omittedKeys.includes(key)) return undefined;
    return this[key] instanceof Date ? { [DATE_KEY]: jsonValue } : jsonValue;
  });
}

export function deserialize<T>(text: string): T {
  return JSON.parse(text, (_key, value) => (value?.[DATE_KEY] ? new Date(value[DATE_KEY]) : value));
}
