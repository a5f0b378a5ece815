const OPENING_TAGS = ['<think>', '<thinking>', '<reasoning>', '[THINK]', '<|channel|>'];
/** A block starts a line, so that a tag inside a command, as in `grep '<think>'`, is kept. */
const REASONING_BLOCK = /(^|\n)(?:[ \t]*<(think|thinking|reasoning)>[\s\S]*?(?:<\/\2>|$))+/gi;
/** Some chat templates put the opening tag in the prompt, so the reply has only the closing one. */
const UNOPENED_REASONING_BLOCK = /^[\s\S]*?<\/think>[ \t]*(?:\r?\n|(?=```))/i;
/** Mistral's tags, and the channels of gpt-oss up to the final one, from a server that passes them on. */
const LEADING_REASONING =
  /^\s*(?:\[THINK\][\s\S]*?(?:\[\/THINK\]|$)|<\|channel\|>[\s\S]*?(?:final<\|message\|>|$))/;

/** Removes a model's inline reasoning from a reply, or from any prefix of one. */
export function removeReasoning(text: string): string {
  const answer = text
    .replace(LEADING_REASONING, '')
    .replace(REASONING_BLOCK, '$1')
    .replace(UNOPENED_REASONING_BLOCK, '')
    .trimStart();
  const isPartialTag = OPENING_TAGS.some(tag => tag.startsWith(answer));
  return isPartialTag ? '' : answer;
}
