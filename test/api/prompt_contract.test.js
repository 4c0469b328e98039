import Ajv from 'ajv/dist/2020';
import openApiDocument from '../../server/openapi.json';
import {
  FIRST_PROMPT_DATE,
  PROMPT_COUNTS,
  storyAttributionSchema,
} from '../../src/utils/prompt_sources';
import {createPromptList} from '../support/prompt_fixtures';

const {schemas} = openApiDocument.components;
const operation = openApiDocument.paths['/prompts/{source}/{date}'].get;
const validateResponse = new Ajv({strict: false}).compile({
  ...operation.responses[200].content['application/json'].schema,
  components: openApiDocument.components,
});

test.each(schemas.Source.enum)(
  'the %s fixture matches openapi.json',
  source => {
    validateResponse(createPromptList({source, date: '2026-03-14'}));
    expect(validateResponse.errors).toBeNull();
  },
);

test('openapi.json refuses a prompt without text', () => {
  expect(validateResponse({prompts: [{slot: 1}]})).toBe(false);
});

test('the app knows the sources of openapi.json', () => {
  expect(Object.keys(PROMPT_COUNTS)).toEqual(schemas.Source.enum);
});

test('the app stores every attribution property of openapi.json', () => {
  expect(Object.keys(storyAttributionSchema.shape)).toEqual(
    Object.keys(schemas.StoryAttribution.properties),
  );
});

test('FIRST_PROMPT_DATE is the first date of openapi.json', () => {
  expect(operation.responses[404].description).toContain(
    `before ${FIRST_PROMPT_DATE}`,
  );
});
