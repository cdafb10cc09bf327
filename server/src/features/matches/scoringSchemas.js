import { fileURLToPath } from 'node:url';
import { dereference } from '@apidevtools/json-schema-ref-parser';
import { getEngine, SPORT_KEYS } from '@toli/domain';
import Ajv from 'ajv/dist/2020.js';

const ajv = new Ajv({ allowUnionTypes: true });

async function loadSchemas(fileName) {
  const url = new URL(`../../../openapi/scoring/${fileName}.yaml`, import.meta.url);
  return (await dereference(fileURLToPath(url))).components.schemas;
}

async function loadEngineSchemas(engineKey, commonSchemas) {
  const { Rules, Payloads } = await loadSchemas(engineKey);
  const payloads = { ...commonSchemas.Payloads.properties, ...Payloads.properties };
  return { rules: Rules, payloadsByType: new Map(Object.entries(payloads)) };
}

async function loadSchemasByEngine() {
  const commonSchemas = await loadSchemas('common');
  const schemasByEngine = {};
  for (const sport of SPORT_KEYS) {
    const { key } = getEngine(sport);
    schemasByEngine[key] ??= await loadEngineSchemas(key, commonSchemas);
  }
  return schemasByEngine;
}

// The OpenAPI validator cannot apply these, because they depend on the match's sport.
const SCHEMAS_BY_ENGINE = await loadSchemasByEngine();

function findSchemaError(schema, value, valueName) {
  return ajv.validate(schema, value) ? null : ajv.errorsText(ajv.errors, { dataVar: valueName });
}

/** Returns why `rulesJson` is invalid for `sport`, or null. */
export function findRulesError(sport, rulesJson) {
  return findSchemaError(SCHEMAS_BY_ENGINE[getEngine(sport).key].rules, rulesJson, 'rulesJson');
}

/** Returns why `payload` is invalid for an event of `type` in `sport`, or null. */
export function findPayloadError(sport, type, payload) {
  const schema = SCHEMAS_BY_ENGINE[getEngine(sport).key].payloadsByType.get(type);
  if (!schema) return `type ${type} is not an event type of sport ${sport}`;
  return findSchemaError(schema, payload, 'payload');
}
