import * as v from 'valibot';
import { FORMAT_VERSION } from './format';

const createContents = value => ({
  value,
  serialize: () => JSON.stringify({ version: FORMAT_VERSION, data: value }),
});

/** Defines a small table that is parsed and written as one value. */
export function defineValueTable(schema, initialValue) {
  const envelopeSchema = v.object({
    version: v.literal(FORMAT_VERSION),
    data: schema,
  });
  return {
    wrapValue: (value = initialValue) => createContents(value),
    parseText: text =>
      createContents(v.parse(envelopeSchema, JSON.parse(text)).data),
    recoverText: () => createContents(initialValue),
  };
}
