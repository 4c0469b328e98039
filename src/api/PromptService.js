import createClient from 'openapi-fetch';
import {z} from 'zod';
import {CodedError} from '../utils/coded_error';
import {getPromptId} from '../utils/ids';
import {PROMPT_COUNTS, storyAttributionSchema} from '../utils/prompt_sources';

/** @typedef {import('./schema').components['schemas']} Schemas */

const REQUEST_TIMEOUT_MS = 10000;

// These replace the system's defaults, which name its version and languages.
const CONSTANT_HEADERS = {'User-Agent': 'Dayleaf', 'Accept-Language': 'en'};

const promptSchema = z.object({
  slot: z.int().positive(),
  text: z.string().trim().min(1),
  storySummary: z.string().nullable().default(null),
  storyAttribution: storyAttributionSchema.nullable().default(null),
});

const promptListSchema = z.object({prompts: z.array(promptSchema)});

/** @returns {Schemas['Prompt'][]} */
function parsePrompts(body, source) {
  const {prompts} = promptListSchema.parse(body);
  const slots = prompts.map(prompt => prompt.slot);
  const maxSlot = PROMPT_COUNTS[source];
  if (new Set(slots).size < slots.length || Math.max(...slots) > maxSlot) {
    throw new Error(`Slots ${slots} must be distinct and at most ${maxSlot}`);
  }
  return prompts;
}

/** The prompt server's client. A request carries a source and a date, and nothing else. */
export default class PromptService {
  constructor({baseUrl, fetch}) {
    // `cache` stays unset: for 'no-store', React Native's fetch appends the
    // device's time to the URL.
    /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
    this.client = createClient({
      baseUrl,
      fetch,
      credentials: 'omit',
      headers: CONSTANT_HEADERS,
    });
  }

  /**
   * Resolves to the prompts of `date`, which may be none. Rejects with the code
   * 'unreachable' after a timeout, an error status or a malformed body.
   *
   * @param {{source: Schemas['Source'], date: string}} path
   */
  async fetchPrompts({source, date}) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const {data, response} = await this.client.GET(
        '/prompts/{source}/{date}',
        {params: {path: {source, date}}, signal: controller.signal},
      );
      if (!response.ok) {
        throw new Error(`The response has status ${response.status}`);
      }
      return parsePrompts(data, source).map(prompt => ({
        ...prompt,
        id: getPromptId({date, source, slot: prompt.slot}),
        source,
        date,
      }));
    } catch (cause) {
      throw new CodedError(
        'unreachable',
        `Cannot fetch the ${source} prompts of ${date}: ${cause.message}`,
        {cause},
      );
    } finally {
      clearTimeout(timer);
    }
  }
}
