import * as fc from 'fast-check';
import { z } from 'zod';
import { createRandom } from '../../support/random';
import { listFieldValues, RAW_JSON_BY_PLACEHOLDER } from './values';

/** Lists every field under the JSON Schema `schema`, optional ones included, with its path. */
function listFields(schema, path) {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return alternatives.flatMap(alternative => listFields(alternative, path));
  if (Array.isArray(schema.type)) {
    return schema.type.flatMap(type => listFields({ ...schema, type }, path));
  }
  const children = schema.properties ?? schema.prefixItems ?? (schema.items ? [schema.items] : []);
  return [
    { schema, path },
    ...Object.entries(children).flatMap(([key, child]) =>
      listFields(child, [...path, Array.isArray(children) ? Number(key) : key]),
    ),
  ];
}

function toJsonSchema(route, part) {
  // A query value is coerced, so only the output side of its schema has a type.
  const io = part === 'query' ? 'output' : 'input';
  return z.toJSONSchema(route[part], { io, unrepresentable: 'any' });
}

function replaceValue(container, [key, ...remainingPath], value) {
  if (key === undefined) return value;
  const copy = typeof key === 'number' ? [...(container ?? [])] : { ...container };
  copy[key] = replaceValue(copy[key], remainingPath, value);
  return copy;
}

/** Lists changes of one field each, so that the rest of the request still reaches the handler. */
export function listMutations(route, validInput) {
  const fields = ['params', 'query', 'body']
    .filter(part => route[part])
    .flatMap(part => listFields(toJsonSchema(route, part), [part]));
  const random = createRandom(`${fc.readConfigureGlobal().seed} ${route.method} ${route.path}`);

  return fields.flatMap(({ schema, path }) => {
    const validValue = path.reduce((container, key) => container?.[key], validInput);
    const values = listFieldValues(schema, { fieldName: path.at(-1), validValue, random });
    if (validValue !== undefined) values.push(undefined);
    return [...new Set(values)].map(value => ({ path, value }));
  });
}

/** Unlike the app's client, sends empty values, and a lone surrogate as invalid UTF-8. */
function encodeUrlValue(value) {
  return String(value)
    .split(/\p{Surrogate}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%BD');
}

export function buildMutatedRequest(route, validInput, { path, value }) {
  const { params, query, body } = replaceValue(validInput, path, value);
  const urlPath = route.path.replace(/:(\w+)/g, (_, name) => encodeUrlValue(params?.[name]));
  const queryString = Object.entries(query ?? {})
    .filter(([, queryValue]) => queryValue !== undefined)
    .map(([name, queryValue]) => `${name}=${encodeUrlValue(queryValue)}`)
    .join('&');
  return {
    method: route.method,
    url: `${urlPath}?${queryString}`,
    body: JSON.stringify(body)?.replace(
      /"(<[a-z ]+>)"/,
      (text, placeholder) => RAW_JSON_BY_PLACEHOLDER[placeholder] ?? text,
    ),
  };
}
