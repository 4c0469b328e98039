import {PROMPT_COUNTS} from '../../src/utils/prompt_sources';

function createStory(date, slot) {
  return {
    storySummary: `Story ${slot} for ${date}`,
    storyAttribution: {
      publisher: 'Example Observer',
      author: 'A. Sample',
      url: `https://example.org/stories/${slot}`,
      licence: 'CC BY 4.0',
      licenceUrl: 'https://creativecommons.org/licenses/by/4.0/',
    },
  };
}

/** Returns a response body with `promptCount` prompts, each of which names its date. */
export function createPromptList({
  source,
  date,
  promptCount = PROMPT_COUNTS[source],
}) {
  return {
    prompts: Array.from({length: promptCount}, (_, index) => ({
      slot: index + 1,
      text: `What is ${source} prompt ${index + 1} of ${date}?`,
      storySummary: null,
      storyAttribution: null,
      ...(source === 'yesterday' && createStory(date, index + 1)),
    })),
  };
}
